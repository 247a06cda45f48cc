import { creditNote, creditTotals } from '@/domain/invoicing';
import type { Cents } from '@/domain/money';
import { Refusal } from '@/domain/refusal';
import { remainingTotals, type Totals } from '@/domain/totals';
import type { VatRate } from '@/domain/vat';
import type { Context } from '../context';
import { fromJson } from '../db/columns';
import { issueInvoice } from '../issuing/issueInvoice';
import { getInvoice, isCreditable } from './invoices';

const text = {
  notCreditable: {
    en: 'This document cannot be cancelled again.',
    fr: 'Ce document ne peut plus être annulé.',
  },
};

/** The invoice less its credit notes, per rate. */
export async function leftToCredit(ctx: Context, id: string): Promise<Totals> {
  const invoice = await getInvoice(ctx, id);
  if (!isCreditable(invoice)) throw new Refusal(text.notCreditable);
  const notes = await ctx.db
    .selectFrom('invoices')
    .select('snapshot')
    .where('creditNoteOf', '=', id)
    .execute();
  return notes.reduce(
    (left, { snapshot }) => remainingTotals(left, fromJson(snapshot).totals),
    invoice.document.totals,
  );
}

interface Credit {
  /** The amounts before tax to credit. Without them, all that is left is. */
  bases?: Partial<Record<VatRate, Cents>>;
  reason?: string;
  /** Runs in the credit note's transaction. */
  alongside?: (tx: Context) => Promise<void>;
}

/** Returns the credit note's id. */
export async function creditInvoice(
  ctx: Context,
  id: string,
  { bases, reason = '', alongside }: Credit = {},
): Promise<string> {
  const { document, customerId, projectId, quoteId } = await getInvoice(ctx, id);
  const left = await leftToCredit(ctx, id);
  const totals = bases ? creditTotals(left, bases) : left;
  return issueInvoice(ctx, {
    customerId,
    projectId,
    quoteId,
    creditNoteOf: id,
    draft: (reference) => creditNote(document, totals, reason, reference),
    async alongside(tx) {
      if ((await leftToCredit(tx, id)).totalTtc !== left.totalTtc)
        throw new Refusal(text.notCreditable);
      await alongside?.(tx);
    },
  });
}
