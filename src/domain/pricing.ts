import type { CatalogueModel, ModelPrice } from './catalogueModel';
import { percentOf, sum, type Cents, type Decimal } from './money';

/** What the installer has typed or imported. */
export interface OwnPrice {
  costHt: Cents | null;
  sellHt: Cents | null;
}

export function markUp(costHt: Cents, markupPct: Decimal): Cents {
  return sum([costHt, percentOf(costHt, markupPct)]);
}

/** The installer's selling price, else a published list price, else the cost plus the mark-up. */
export function priceOf(
  { priceHt, priceKind }: Pick<CatalogueModel, 'priceHt' | 'priceKind'>,
  own: OwnPrice | undefined,
  markupPct: Decimal,
): ModelPrice {
  const listed = priceKind === 'list';
  const costHt = own?.costHt ?? (listed ? null : priceHt);
  return {
    costHt,
    sellHt: own?.sellHt ?? (listed ? priceHt : markUp(costHt ?? priceHt, markupPct)),
    indicative: !listed && (own?.sellHt ?? own?.costHt ?? null) === null,
  };
}
