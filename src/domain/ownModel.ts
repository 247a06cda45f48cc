import { z } from 'zod';
import { FIGURE_LIMITS, FIGURES, perFigure, toModel } from './catalogueFormat';
import { INDOOR_TYPES, OUTDOOR_TYPES, type CatalogueModel, type ModelType } from './catalogueModel';
import { because, moneyField, numberField, optional, optionalText, requiredText } from './fields';
import type { OwnPrice } from './pricing';

export const OWN_PREFIX = 'own:';

const text = {
  noPrice: {
    en: 'Enter a purchase cost or a selling price.',
    fr: 'Saisissez un coût d’achat ou un prix de vente.',
  },
};

export const HAS_PRICE = because(text.noPrice, 'costHt');

export function hasPrice({ costHt, sellHt }: OwnPrice): boolean {
  return costHt !== null || sellHt !== null;
}

export const ownPriceField = optional(moneyField({ min: 0 }), null);

/** A model that the installer adds, or the gaps that they fill in one of the catalogue's. */
export const modelEntrySchema = z.object({
  brand: requiredText(60),
  range: requiredText(60),
  reference: requiredText(60),
  type: z.enum([...OUTDOOR_TYPES, ...INDOOR_TYPES]),
  refrigerant: optionalText(20),
  ...perFigure((figure) =>
    optional(
      numberField({
        decimals: figure.endsWith('Indoor') ? 0 : 3,
        above: 0,
        max: FIGURE_LIMITS[figure],
      }),
      null,
    ),
  ),
  /** Ids of the units of the other kind that it goes with. */
  pairsWith: z.array(z.string()),
  costHt: ownPriceField,
  sellHt: ownPriceField,
});
export const ownModelSchema = modelEntrySchema.refine(hasPrice, HAS_PRICE);

export type ModelEntry = z.output<typeof modelEntrySchema>;
export type ModelFacts = Omit<ModelEntry, 'costHt' | 'sellHt'> & { withdrawn?: true };

export function kindOf(type: ModelType): CatalogueModel['kind'] {
  return OUTDOOR_TYPES.some((each) => each === type) ? 'outdoor' : 'indoor';
}

/** A published figure always wins: what was typed only fills a gap. */
function filled(model: CatalogueModel, facts: ModelFacts): CatalogueModel {
  const result = { ...model, refrigerant: model.refrigerant ?? (facts.refrigerant || null) };
  for (const figure of FIGURES) result[figure] ??= facts[figure];
  if (model.kind === 'outdoor' && facts.pairsWith.length > 0)
    result.compatibleIndoor ??= facts.pairsWith;
  return result;
}

export function withOwnFacts(
  published: readonly CatalogueModel[],
  own: ReadonlyMap<string, ModelFacts>,
): CatalogueModel[] {
  const added = [...own].filter(([id]) => id.startsWith(OWN_PREFIX));
  const blanks = added.map(([id, { brand, range, reference, type, withdrawn }]) =>
    toModel({
      id,
      brand,
      range,
      reference,
      type,
      kind: kindOf(type),
      priceHt: 0,
      priceKind: 'estimate',
      proOnly: false,
      withdrawn,
    }),
  );
  return [...published, ...blanks].map((base) => {
    const facts = own.get(base.id);
    const model = facts ? filled(base, facts) : base;
    const paired = added
      .filter(([, { pairsWith }]) => pairsWith.includes(model.id))
      .map(([id]) => id);
    return model.compatibleIndoor && paired.length > 0
      ? { ...model, compatibleIndoor: [...new Set([...model.compatibleIndoor, ...paired])] }
      : model;
  });
}
