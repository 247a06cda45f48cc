import { typedField } from '@/domain/fields';
import { now, transact, type Context } from './context';
import type { Tables } from './db/schema';
import { formatDocumentNumber, nextInSeries } from './numbering';

const text = {
  notNumber: {
    en: 'Enter a number such as F-2027-0012.',
    fr: 'Saisissez un numéro comme F-2027-0012.',
  },
};

export interface InvoiceRank {
  year: number;
  rank: number;
}

export const invoiceNumberField = typedField((typed, refuse): InvoiceRank => {
  const [, year, rank] = /^f?\W*(20\d\d)\W*(\d{1,5})$/i.exec(typed) ?? [];
  return year && Number(rank) > 0
    ? { year: Number(year), rank: Number(rank) }
    : refuse(text.notNumber);
});

export function listJumps(ctx: Context): Promise<Tables['numberJumps'][]> {
  return ctx.db.selectFrom('numberJumps').selectAll().orderBy('year').orderBy('first').execute();
}

export function describeJump({ year, first, last }: Tables['numberJumps']): string {
  return [...new Set([first, last])]
    .map((rank) => formatDocumentNumber('F', year, rank))
    .join(' – ');
}

/** Notes that the numbers up to this one were issued elsewhere, so that none is used again. */
export function recordJump(ctx: Context, { year, rank }: InvoiceRank): Promise<void> {
  return transact(ctx, async (tx) => {
    const first = await nextInSeries(tx, 'F', year);
    if (rank < first) return;
    await tx.db
      .insertInto('numberJumps')
      .values({ year, first, last: rank, recordedAt: now(tx) })
      .execute();
    await tx.db
      .replaceInto('counters')
      .values({ series: 'F', year, next: rank + 1, used: 1 })
      .execute();
  });
}
