import type { FrozenInvoice, FrozenQuote } from '@/domain/frozenDocument';
import { balanceInvoice } from '@/domain/invoicing';
import { negate } from '@/domain/money';
import type { Quote } from '@/domain/quote';
import { Refusal } from '@/domain/refusal';
import { remainingTotals, totalsOfRates, type Totals } from '@/domain/totals';
import type { Message } from '@/i18n/message';
import { now, transact, type Context } from '../context';
import { fromJson } from '../db/columns';
import { acceptedOn } from '../forms/acceptedOn';
import { found } from '../found';
import { issueInvoice } from '../issuing/issueInvoice';
import { carryPayments } from '../payments/payments';
import { getProject, recordEvent } from '../projects/projects';
import { getQuote } from '../quotes/quotes';
import { invoiceStatus } from './balances';
import { creditInvoice } from './creditNotes';

const text = {
  invoiced: {
    en: 'Nothing is left to invoice on this quote.',
    fr: 'Il ne reste rien à facturer sur ce devis.',
  },
  overInvoiced: {
    en: 'This would invoice more than the signed quote. Make a further quote for the extra work.',
    fr: 'Vous factureriez plus que le devis signé. Faites un devis complémentaire pour les travaux en plus.',
  },
  noRight: {
    en: 'Only a quote signed at home can be withdrawn, and only once.',
    fr: 'Seul un devis signé à domicile peut être rétracté, et une seule fois.',
  },
  withdrawn: (number: string): Message => ({
    en: `The customer withdrew from quote ${number}`,
    fr: `Rétractation du client sur le devis ${number}`,
  }),
};

export interface Invoicing extends Pick<Quote, 'projectId' | 'withdrawnAt'> {
  quote: FrozenQuote;
  cancelledIds: string[];
  /** The invoices that are not cancelled. */
  standing: { id: string; document: FrozenInvoice }[];
  /** What may still be invoiced before tax, net of credit notes. */
  roomHt: number;
  /** The quote less its deposits, while a final invoice is still to come. */
  balance: Totals | null;
}

export async function getInvoicing(ctx: Context, quoteId: string): Promise<Invoicing> {
  const { projectId, withdrawnAt } = await getQuote(ctx, quoteId);
  const copy = await ctx.db
    .selectFrom('quoteCopies')
    .select('snapshot')
    .where('quoteId', '=', quoteId)
    .where('purpose', '=', 'signed')
    .executeTakeFirst();
  const quote = fromJson(found(copy).snapshot);
  const rows = await ctx.db
    .selectFrom('invoices')
    .select(['id', 'snapshot', invoiceStatus.as('status')])
    .where('quoteId', '=', quoteId)
    .orderBy('number')
    .execute();
  const issued = rows.map(({ id, snapshot, status }) => ({
    id,
    status,
    document: fromJson(snapshot),
  }));
  const net = issued.map(({ document: { kind, totals } }) =>
    kind === 'creditNote'
      ? totalsOfRates(
          totals.byRate.map(({ rate, base, vat }) => ({
            rate,
            base: negate(base),
            vat: negate(vat),
          })),
        )
      : totals,
  );
  const standing = issued.filter(({ status }) => status === 'issued' || status === 'paid');
  const { byRate } = net.reduce(remainingTotals, quote.totals);
  // A rate that only a cancelled invoice used is no part of the balance.
  const left = totalsOfRates(
    byRate.filter(
      ({ rate, base }) => base !== 0 || quote.totals.byRate.some((own) => own.rate === rate),
    ),
  );
  const roomHt = withdrawnAt
    ? 0
    : net.reduce<number>((room, { totalHt }) => room - totalHt, quote.totals.totalHt);
  const open = !withdrawnAt && standing.every(({ document }) => document.kind === 'deposit');
  const cancelledIds = issued.filter(({ status }) => status === 'cancelled').map(({ id }) => id);
  return {
    projectId,
    withdrawnAt,
    quote,
    standing,
    cancelledIds,
    roomHt,
    balance: open ? left : null,
  };
}

/** Refuses an invoice that would take a quote past its total. Call it in that invoice's transaction. */
export async function requireRoomFor(
  tx: Context,
  quoteId: string,
  { totalHt }: Totals,
): Promise<void> {
  if (totalHt > (await getInvoicing(tx, quoteId)).roomHt) throw new Refusal(text.overInvoiced);
}

export async function issueBalance(ctx: Context, quoteId: string): Promise<string> {
  const { projectId, quote, standing, cancelledIds, balance } = await getInvoicing(ctx, quoteId);
  if (!balance) throw new Refusal(text.invoiced);
  const endedOn = await acceptedOn(ctx, projectId, quote.number);
  return issueInvoice(ctx, {
    customerId: (await getProject(ctx, projectId)).customerId,
    projectId,
    quoteId,
    creditNoteOf: null,
    draft: (reference) =>
      balanceInvoice(
        { ...quote, completionDate: endedOn ?? reference.issueDate },
        balance,
        standing.map(({ document }) => document),
        reference,
      ),
    async alongside(tx) {
      if ((await getInvoicing(tx, quoteId)).balance?.totalTtc !== balance.totalTtc)
        throw new Refusal(text.invoiced);
    },
    // What was paid on a cancelled invoice, and not refunded, counts towards this one.
    async afterwards(tx, id) {
      for (const cancelled of cancelledIds) await carryPayments(tx, cancelled, id);
    },
  });
}

/** Credits every standing invoice, then marks the quote. If it is cut short, doing it again finishes it. */
export async function recordWithdrawal(ctx: Context, quoteId: string): Promise<void> {
  const { projectId, withdrawnAt, quote, standing } = await getInvoicing(ctx, quoteId);
  if (withdrawnAt || !quote.withdrawal) throw new Refusal(text.noRight);
  for (const { id } of standing) await creditInvoice(ctx, id);
  await transact(ctx, async (tx) => {
    await tx.db
      .updateTable('quotes')
      .set({ withdrawnAt: now(tx) })
      .where('id', '=', quoteId)
      .execute();
    await recordEvent(tx, projectId, text.withdrawn(quote.number));
  });
}
