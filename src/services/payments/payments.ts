import { negate, type Cents } from '@/domain/money';
import { chainedText, type JournalEntry, type Payment } from '@/domain/payment';
import { Refusal } from '@/domain/refusal';
import { formatMoney } from '@/i18n/format';
import { inEachLanguage, type Message } from '@/i18n/message';
import { now, today, transact, type Context } from '../context';
import { found } from '../found';
import { refreshState } from '../invoices/balances';
import { getInvoice } from '../invoices/invoices';
import { recordEvent } from '../projects/projects';

const text = {
  future: {
    en: 'A payment cannot be dated after today.',
    fr: 'Un paiement ne peut pas être daté après aujourd’hui.',
  },
  tooMuch: (left: Cents): Message => ({
    en: `That is more than the ${formatMoney(left, 'en')} left to settle.`,
    fr: `Ce montant dépasse les ${formatMoney(left, 'fr')} qui restent à régler.`,
  }),
  reversed: {
    en: 'This entry cannot be reversed again.',
    fr: 'Cette écriture ne peut plus être annulée.',
  },
  refunded: { en: 'Reverse the refund first.', fr: 'Annulez d’abord le remboursement.' },
};

const entryNames = {
  payment: { en: 'Payment', fr: 'Paiement' },
  refund: { en: 'Refund', fr: 'Remboursement' },
  reversal: { en: 'Reversal', fr: 'Annulation' },
};

export function entryName({
  reverses,
  amount,
}: Pick<JournalEntry, 'reverses' | 'amount'>): Message {
  if (reverses !== null) return entryNames.reversal;
  return amount < 0 ? entryNames.refund : entryNames.payment;
}

export function chainedHash(
  ctx: Context,
  entry: Omit<JournalEntry, 'hash'>,
  previous = '',
): Promise<string> {
  return ctx.hashing.sha256(new TextEncoder().encode(chainedText(entry, previous)));
}

async function append(
  tx: Context,
  entry: Omit<JournalEntry, 'rank' | 'recordedAt' | 'hash'>,
): Promise<void> {
  const last = await tx.db
    .selectFrom('payments')
    .select(['rank', 'hash'])
    .orderBy('rank', 'desc')
    .limit(1)
    .executeTakeFirst();
  const row = { ...entry, rank: (last?.rank ?? 0) + 1, recordedAt: now(tx) };
  const hash = await chainedHash(tx, row, last?.hash);
  await tx.db
    .insertInto('payments')
    .values({ ...row, hash })
    .execute();
  await refreshState(tx, entry.invoiceId);
  const { projectId, document } = await getInvoice(tx, entry.invoiceId);
  const event = inEachLanguage(
    (language) =>
      `${entryName(entry)[language]} · ${formatMoney(entry.amount, language)} · ${document.number}`,
  );
  if (projectId) await recordEvent(tx, projectId, event);
}

/** Records money received, or money given back when the invoice's balance is in the customer's favour. */
export function settle(ctx: Context, invoiceId: string, payment: Payment): Promise<void> {
  return transact(ctx, async (tx) => {
    if (payment.date > today(tx)) throw new Refusal(text.future);
    const { due } = await getInvoice(tx, invoiceId);
    const left = due < 0 ? negate(due) : due;
    if (payment.amount > left) throw new Refusal(text.tooMuch(left));
    await append(tx, {
      ...payment,
      amount: due < 0 ? negate(payment.amount) : payment.amount,
      invoiceId,
      reverses: null,
    });
  });
}

export function listEntries(ctx: Context, invoiceId: string): Promise<JournalEntry[]> {
  return ctx.db
    .selectFrom('payments')
    .selectAll()
    .where('invoiceId', '=', invoiceId)
    .orderBy('rank')
    .execute();
}

export function isReversible(entry: JournalEntry, entries: readonly JournalEntry[]): boolean {
  return entry.reverses === null && !entries.some(({ reverses }) => reverses === entry.rank);
}

/** Cancels a mistaken entry with its opposite. */
export function reverseEntry(ctx: Context, invoiceId: string, rank: number): Promise<void> {
  return transact(ctx, async (tx) => {
    const entries = await listEntries(tx, invoiceId);
    const entry = found(entries.find((each) => each.rank === rank));
    if (!isReversible(entry, entries)) throw new Refusal(text.reversed);
    if (entries.reduce((paid, { amount }) => paid + amount, 0) < entry.amount)
      throw new Refusal(text.refunded);
    await append(tx, {
      invoiceId,
      date: today(tx),
      means: entry.means,
      amount: negate(entry.amount),
      reverses: rank,
    });
  });
}

/** Moves what stands paid on a corrected invoice to its replacement, each entry keeping its date. */
export async function carryPayments(tx: Context, fromId: string, toId: string): Promise<void> {
  const entries = await listEntries(tx, fromId);
  if (entries.reduce((paid, { amount }) => paid + amount, 0) === 0) return;
  for (const { rank, date, means, amount } of entries.filter((entry) =>
    isReversible(entry, entries),
  )) {
    await append(tx, { invoiceId: fromId, date, means, amount: negate(amount), reverses: rank });
    await append(tx, { invoiceId: toId, date, means, amount, reverses: null });
  }
}
