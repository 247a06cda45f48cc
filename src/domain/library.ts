import Big from 'big.js';
import { z } from 'zod';
import { INDOOR_TYPES, OUTDOOR_TYPES } from './catalogueModel';
import { because, optionalText, requiredText } from './fields';
import { subtract, sum, ZERO, type Cents, type Decimal } from './money';
import { HAS_PRICE, hasPrice, ownPriceField } from './ownModel';
import { markUp } from './pricing';
import { quantityField } from './quoteEditing';
import { UNITS, type OfferedLine, type PricedLine } from './quoteLine';
import { lineHt } from './totals';

const text = {
  emptyKit: { en: 'Add at least one item to the kit.', fr: 'Ajoutez au moins un article au kit.' },
};

export const itemSchema = z
  .object({
    kind: z.enum(['labour', 'supply']),
    label: requiredText(500),
    reference: optionalText(),
    unit: z.enum(UNITS),
    costHt: ownPriceField,
    sellHt: ownPriceField,
  })
  .refine(hasPrice, HAS_PRICE);
export type ItemDetails = z.output<typeof itemSchema>;

/** A saved labour or supply item. */
export interface LibraryItem extends ItemDetails {
  id: string;
  /** A starter price, which the installer has not yet replaced. */
  indicative: boolean;
}

export const kitSchema = z
  .object({
    name: requiredText(),
    /** The kit is offered once for each unit of these types in a quote. */
    forTypes: z.array(z.enum([...OUTDOOR_TYPES, ...INDOOR_TYPES])),
    parts: z.array(z.object({ itemId: z.string(), qty: quantityField })),
  })
  .refine(({ parts }) => parts.length > 0, because(text.emptyKit));
export type KitDetails = z.output<typeof kitSchema>;

export interface Kit extends Omit<KitDetails, 'parts'> {
  id: string;
  parts: { item: LibraryItem; qty: Decimal }[];
}

export function itemLine(
  { kind, label, unit, costHt, sellHt, indicative }: LibraryItem,
  markupPct: Decimal,
  qty: Decimal = '1',
): OfferedLine {
  return {
    kind,
    label,
    unit,
    qty,
    unitHt: sellHt ?? markUp(costHt ?? ZERO, markupPct),
    costHt,
    indicative,
    modelId: null,
  };
}

/** One line for each item, its quantities added up over the kits. */
export function kitLines(
  uses: readonly { kit: Kit; count: Decimal }[],
  markupPct: Decimal,
): OfferedLine[] {
  const totals = new Map<string, { item: LibraryItem; qty: Big }>();
  for (const { kit, count } of uses) {
    for (const { item, qty } of kit.parts)
      totals.set(item.id, {
        item,
        qty: new Big(qty).times(count).plus(totals.get(item.id)?.qty ?? 0),
      });
  }
  return [...totals.values()].map(({ item, qty }) =>
    itemLine(item, markupPct, qty.round(3).toFixed()),
  );
}

/** Over the lines whose cost is known, which bear all of an overall discount. */
export function marginOf(
  lines: readonly PricedLine[],
  discountHt = ZERO,
): {
  soldHt: Cents;
  marginHt: Cents;
  uncosted: number;
} {
  const costed = lines.flatMap((line) =>
    line.costHt === null
      ? []
      : [
          {
            sold: lineHt(line),
            cost: lineHt({ qty: line.qty, unitHt: line.costHt, discountPct: '0' }),
          },
        ],
  );
  const soldHt = subtract(sum(costed.map(({ sold }) => sold)), discountHt);
  return {
    soldHt,
    marginHt: subtract(soldHt, sum(costed.map(({ cost }) => cost))),
    uncosted: lines.length - costed.length,
  };
}
