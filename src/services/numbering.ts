import { yearOf, type IsoDate } from '@/domain/dates';
import type { Context } from './context';

/** D: quotes. F: invoices and credit notes. */
export type Series = 'D' | 'F';

async function nextInSeries(ctx: Context, series: Series, year: number): Promise<number> {
  const counter = await ctx.db
    .selectFrom('counters')
    .select('next')
    .where('series', '=', series)
    .where('year', '=', year)
    .executeTakeFirst();
  return counter?.next ?? 1;
}

function formatDocumentNumber(series: Series, year: number, rank: number): string {
  return `${series}-${year}-${String(rank).padStart(4, '0')}`;
}

/** The number that a document of that date would take now. */
export async function peekNumber(ctx: Context, series: Series, date: IsoDate): Promise<string> {
  const year = yearOf(date);
  return formatDocumentNumber(series, year, await nextInSeries(ctx, series, year));
}

/** Uses a number up. Call it in the transaction that stores the document, or a fault leaves a gap. */
export async function takeNumber(tx: Context, series: Series, date: IsoDate): Promise<string> {
  const year = yearOf(date);
  const rank = await nextInSeries(tx, series, year);
  await tx.db
    .replaceInto('counters')
    .values({ series, year, next: rank + 1 })
    .execute();
  return formatDocumentNumber(series, year, rank);
}
