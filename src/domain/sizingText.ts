// Sentences that the screens and the sizing note share.
import { formatNumber } from '@/i18n/format';
import { dotted, inEachLanguage, type Message } from '@/i18n/message';
import type { CatalogueModel } from './catalogueModel';
import type { Coverage } from './coverage';
import type { OutdoorGroup } from './equipmentSet';
import { chargeOf, leastAreaM2 } from './refrigerant';

export const measured = (value: number, unit: string, decimals = 0): Message =>
  inEachLanguage((language) => formatNumber(value, language, decimals, unit));

/** Puts a figure after its name. */
export const named = (en: string, fr: string, value: Message): Message => ({
  en: `${en} ${value.en}`,
  fr: `${fr} ${value.fr}`,
});

export const FLAG_NAMES = {
  undersized: { en: 'Undersized', fr: 'Sous-dimensionné' },
  oversized: { en: 'Much oversized', fr: 'Très surdimensionné' },
};

export function describeCoverage({ heatW, coolW }: Coverage): Message {
  return dotted(
    named('Gets heating ≈', 'Reçoit en chaud ≈', measured(heatW, 'W')),
    named('cooling', 'en froid', measured(coolW, 'W')),
  );
}

export interface ChargeReport {
  summary: Message;
  warnings: Message[];
}

export function reportCharge(
  group: OutdoorGroup,
  models: ReadonlyMap<string, CatalogueModel>,
  rooms: readonly { id: string; name: string; areaM2: number }[],
): ChargeReport {
  const outdoor = models.get(group.outdoorId);
  const pipeM = group.indoor.reduce((total, slot) => total + (slot.pipeLengthM ?? 0), 0);
  const charge = outdoor && chargeOf(outdoor, pipeM);
  if (!outdoor || !charge)
    return {
      summary: {
        en: 'Charge unknown: enter the figures from the manual.',
        fr: 'Charge inconnue : complétez d’après la notice.',
      },
      warnings: [],
    };
  const warnings = group.indoor.flatMap(({ modelId, roomId }) => {
    const indoor = models.get(modelId);
    const least = indoor && leastAreaM2(outdoor, indoor, charge.totalKg);
    const room = rooms.find(({ id }) => id === roomId);
    if (!least || (room && room.areaM2 >= least)) return [];
    const place = room?.name ?? indoor.reference;
    return [
      named(
        `${place}: this R32 charge needs a room of at least`,
        `${place} : cette charge de R32 demande une pièce d’au moins`,
        measured(least, 'm²', 2),
      ),
    ];
  });
  const summary = dotted(
    outdoor.refrigerant,
    named('Total', 'Total', measured(charge.totalKg, 'kg', 3)),
    named('extra', 'appoint', measured(charge.extraKg * 1000, 'g')),
    charge.tCo2e !== null && measured(charge.tCo2e, 'tCO2e', 2),
  );
  return { summary, warnings };
}

/** A sizing note, in French, ready to print. */
export interface SizingNote {
  assumptions: [label: string, value: string][];
  rooms: string[][];
  charts: { title: string; bars: { label: string; watts: number }[] }[];
  equipment: { title: string; lines: string[] }[];
}
