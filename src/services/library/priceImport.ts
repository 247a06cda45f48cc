import { sql } from 'kysely';
import { percentOf, subtract, type Cents, type Decimal } from '@/domain/money';
import {
  readPrices,
  type PriceLayout,
  type PriceRow,
  type PriceSheet,
  type RejectedRow,
} from '@/domain/priceList';
import { compact } from '@/domain/search';
import { getCatalogue, markCatalogueChanged } from '../catalogue/catalogue';
import { transact, type Context } from '../context';
import type { PickedFile } from '../ports';
import { itemSearchText } from './items';

const ROWS_PER_STATEMENT = 2000;

export async function openPriceList(file: PickedFile): Promise<PriceSheet[]> {
  return (await import('@/documents/tables')).readSpreadsheet(file);
}

export interface PricePreview {
  matched: (PriceRow & { modelId: string })[];
  /** They become the installer's own items. */
  others: PriceRow[];
  rejected: RejectedRow[];
}

export async function previewPrices(
  ctx: Context,
  sheet: PriceSheet,
  layout: PriceLayout,
): Promise<PricePreview> {
  const ids = new Map(
    (await getCatalogue(ctx)).models.map(({ id, reference }) => [compact(reference), id]),
  );
  const { rows, rejected } = readPrices(sheet, layout);
  const preview: PricePreview = { matched: [], others: [], rejected };
  for (const row of rows) {
    const modelId = ids.get(compact(row.reference));
    if (modelId) preview.matched.push({ ...row, modelId });
    else preview.others.push(row);
  }
  return preview;
}

export function lessDiscount(priceHt: Cents, discountPct: Decimal): Cents {
  return discountPct === '0' ? priceHt : subtract(priceHt, percentOf(priceHt, discountPct));
}

/** Stores every price as a purchase cost, or none. Selling prices that the installer set are kept. */
export function importPrices(
  ctx: Context,
  { matched, others }: PricePreview,
  discountPct: Decimal,
  onProgress?: (share: number) => void,
): Promise<void> {
  return transact(ctx, async (tx) => {
    // Rows travel as one JSON parameter: building a statement with a parameter for each cell is many times slower.
    const costs = JSON.stringify(
      matched.map(({ modelId, priceHt }) => [modelId, lessDiscount(priceHt, discountPct)]),
    );
    await sql`insert into modelPrices (modelId, costHt) select value ->> 0, value ->> 1 from json_each(${costs}) where true
      on conflict do update set costHt = excluded.costHt`.execute(tx.db);
    const saved = await tx.db
      .selectFrom('libraryItems')
      .select(['id', 'reference'])
      .where('reference', '!=', '')
      .execute();
    const ids = new Map(saved.map(({ id, reference }) => [reference.toUpperCase(), id]));
    const batch = tx.hashing.uuid();
    for (let start = 0; start < others.length; start += ROWS_PER_STATEMENT) {
      onProgress?.(start / others.length);
      const items = others
        .slice(start, start + ROWS_PER_STATEMENT)
        .map((row) => [
          ids.get(row.reference.toUpperCase()) ?? `${batch}:${row.row}`,
          row.label,
          row.reference,
          row.unit,
          lessDiscount(row.priceHt, discountPct),
          itemSearchText(row),
        ]);
      await sql`insert into libraryItems (id, label, reference, unit, costHt, searchText, kind, indicative)
        select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, 'supply', 0
        from json_each(${JSON.stringify(items)}) where true
        on conflict do update set costHt = excluded.costHt, indicative = 0`.execute(tx.db);
    }
    await markCatalogueChanged(tx);
  });
}
