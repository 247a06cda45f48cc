import { z } from 'zod';
import { daysBetween } from '@/domain/dates';
import { because, dateField } from '@/domain/fields';
import type { JournalEntry } from '@/domain/payment';
import { getBlob } from '../blobs';
import type { Context } from '../context';
import { fromJson } from '../db/columns';
import { getInvoice } from '../invoices/invoices';
import type { OutgoingFile } from '../ports';
import { chainedHash } from './payments';

const MAX_DAYS = 731;

const text = {
  period: {
    en: 'The period must end after it starts, and last two years at most.',
    fr: 'La période doit finir après son début, et durer deux ans au plus.',
  },
};

export const periodSchema = z
  .object({ from: dateField, to: dateField })
  .refine(
    ({ from, to }) => to >= from && daysBetween(from, to) <= MAX_DAYS,
    because(text.period, 'to'),
  );

export async function exportAccounts(
  ctx: Context,
  { from, to }: z.output<typeof periodSchema>,
): Promise<OutgoingFile> {
  const rows = await ctx.db
    .selectFrom('invoices')
    .select(['snapshot', 'pdfSha256'])
    .where('issueDate', '>=', from)
    .where('issueDate', '<=', to)
    .orderBy('number')
    .execute();
  const invoices = await Promise.all(
    rows.map(async (row) => ({
      document: fromJson(row.snapshot),
      pdf: await getBlob(ctx, row.pdfSha256),
    })),
  );
  const payments = await ctx.db
    .selectFrom('payments')
    .innerJoin('invoices', 'id', 'invoiceId')
    .selectAll('payments')
    .select(['number', 'buyerName'])
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('rank')
    .execute();
  const { accountsArchive } = await import('@/documents/tables');
  return {
    name: `comptabilite-${from}-${to}.zip`,
    mimeType: 'application/zip',
    bytes: accountsArchive(invoices, payments),
  };
}

/** Works every hash out again. `brokenAt` is the rank of the first entry that does not match. */
export async function checkJournal(
  ctx: Context,
): Promise<{ count: number; brokenAt: number | null }> {
  const entries = await ctx.db.selectFrom('payments').selectAll().orderBy('rank').execute();
  for (const [index, entry] of entries.entries()) {
    const hash = await chainedHash(ctx, entry, entries[index - 1]?.hash);
    if (hash !== entry.hash) return { count: entries.length, brokenAt: entry.rank };
  }
  return { count: entries.length, brokenAt: null };
}

export async function getReceipt(ctx: Context, entry: JournalEntry): Promise<OutgoingFile> {
  const { document } = await getInvoice(ctx, entry.invoiceId);
  const { renderReceipt } = await import('@/documents/pdfs');
  return {
    name: `recu-${entry.rank}-${document.number}.pdf`,
    mimeType: 'application/pdf',
    bytes: await renderReceipt(document, entry, ctx.fonts.load),
  };
}
