import { formatNumber } from '@/i18n/format';
import { dotted, inEachLanguage, type Message } from '@/i18n/message';
import type { CatalogueModel, ModelType, PricedModel } from './catalogueModel';
import type { OfferedLine } from './quoteLine';

export const TYPE_NAMES: Record<ModelType, Message> = {
  single: { en: 'Single-split outdoor unit', fr: 'Groupe extérieur monosplit' },
  multi: { en: 'Multi-split outdoor unit', fr: 'Groupe extérieur multisplit' },
  airWater: { en: 'Air/water heat pump', fr: 'Pompe à chaleur air/eau' },
  wall: { en: 'Wall unit', fr: 'Unité murale' },
  cassette: { en: 'Cassette', fr: 'Cassette' },
  ducted: { en: 'Ducted unit', fr: 'Gainable' },
  console: { en: 'Console', fr: 'Console' },
  floor: { en: 'Floor unit', fr: 'Unité au sol' },
  hydraulic: { en: 'Hydraulic module', fr: 'Module hydraulique' },
};

export function describePower({ coolKw, heatKw }: CatalogueModel): Message {
  const power = (kw: number | null, use: Message): Message | null =>
    kw === null
      ? null
      : inEachLanguage(
          (language) => `${formatNumber(kw, language, 2, 'kW')}\u00a0${use[language]}`,
        );
  return dotted(
    power(coolKw, { en: 'cooling', fr: 'froid' }),
    power(heatKw, { en: 'heating', fr: 'chaud' }),
  );
}

export function modelLine(model: PricedModel, count = 1): OfferedLine {
  const { id, type, brand, range, reference, refrigerant, price } = model;
  return {
    kind: 'equipment',
    label: `${TYPE_NAMES[type].fr} ${brand} ${reference}\n${dotted(range, describePower(model), refrigerant).fr}`,
    qty: String(count),
    unit: 'u',
    unitHt: price.sellHt,
    modelId: id,
    costHt: price.costHt,
    indicative: price.indicative,
  };
}
