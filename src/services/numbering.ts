import { yearOf, type IsoDate } from '@/domain/dates';
import type { FormKind, FORMS } from '@/domain/forms/form';
import { Refusal } from '@/domain/refusal';
import { today, transact, type Context } from './context';

/** D: quotes. F: invoices and credit notes. The others are forms. */
export type Series = 'D' | 'F' | (typeof FORMS)[FormKind]['series'];

const text = {
  started: {
    en: 'This series has begun, so its numbers can no longer be set.',
    fr: 'Cette série a commencé : sa numérotation n’est plus réglable.',
  },
};

export async function nextInSeries(ctx: Context, series: Series, year: number): Promise<number> {
  const counter = await ctx.db
    .selectFrom('counters')
    .select('next')
    .where('series', '=', series)
    .where('year', '=', year)
    .executeTakeFirst();
  return counter?.next ?? 1;
}

export function formatDocumentNumber(series: Series, year: number, rank: number): string {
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
    .values({ series, year, next: rank + 1, used: 1 })
    .execute();
  return formatDocumentNumber(series, year, rank);
}

export interface SeriesState {
  next: number;
  number: string;
  /** A document has taken a number, this year or before. */
  begun: boolean;
}

export async function getSeries(ctx: Context, series: Series): Promise<SeriesState> {
  const year = yearOf(today(ctx));
  const next = await nextInSeries(ctx, series, year);
  const used = await ctx.db
    .selectFrom('counters')
    .select('year')
    .where('series', '=', series)
    .where('used', '=', 1)
    .executeTakeFirst();
  return { next, number: formatDocumentNumber(series, year, next), begun: used !== undefined };
}

/** Lets a firm that already invoices carry on from its own numbers. */
export function setStartingNumber(ctx: Context, series: Series, next: number): Promise<void> {
  return transact(ctx, async (tx) => {
    if ((await getSeries(tx, series)).begun) throw new Refusal(text.started);
    await tx.db
      .replaceInto('counters')
      .values({ series, year: yearOf(today(tx)), next, used: 0 })
      .execute();
  });
}
