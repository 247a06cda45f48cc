import type { ItemDetails, LibraryItem } from '@/domain/library';
import { fold } from '@/domain/search';
import type { Context } from '../context';
import { inText, matchesSearch } from '../db/search';
import type { Tables } from '../db/schema';

export function itemSearchText({
  label,
  reference,
}: Pick<ItemDetails, 'label' | 'reference'>): string {
  return fold(`${label} ${reference}`);
}

export function toItem({ searchText, indicative, ...row }: Tables['libraryItems']): LibraryItem {
  return { ...row, indicative: indicative === 1 };
}

/** Labour first, then supplies, each by name. */
export async function listItems(
  ctx: Context,
  search: string,
  limit: number,
): Promise<LibraryItem[]> {
  const rows = await ctx.db
    .selectFrom('libraryItems')
    .selectAll()
    .where(matchesSearch(search, inText))
    .orderBy('kind')
    .orderBy('searchText')
    .limit(limit)
    .execute();
  return rows.map(toItem);
}

/** Adds an item when `id` is null. Its price is then the installer's own. */
export async function saveItem(
  ctx: Context,
  id: string | null,
  details: ItemDetails,
): Promise<void> {
  const columns = { ...details, indicative: 0 as const, searchText: itemSearchText(details) };
  await ctx.db
    .insertInto('libraryItems')
    .values({ ...columns, id: id ?? ctx.hashing.uuid() })
    .onConflict((same) => same.column('id').doUpdateSet(columns))
    .execute();
}

/** It leaves its kits too. Quotes keep their lines. */
export async function deleteItem(ctx: Context, id: string): Promise<void> {
  await ctx.db.deleteFrom('libraryItems').where('id', '=', id).execute();
}
