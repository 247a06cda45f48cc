import { z } from 'zod';
import type { IsoDate, IsoInstant } from './dates';
import { dateField, moneyField } from './fields';
import type { Cents } from './money';

export const PAYMENT_MEANS = ['transfer', 'cheque', 'card', 'cash', 'subsidy'] as const;

export const MEANS_NAMES = {
  transfer: { en: 'Transfer', fr: 'Virement' },
  cheque: { en: 'Cheque', fr: 'Chèque' },
  card: { en: 'Card', fr: 'Carte' },
  cash: { en: 'Cash', fr: 'Espèces' },
  subsidy: { en: 'Subsidy', fr: 'Aide' },
};

export const paymentSchema = z.object({
  date: dateField,
  means: z.enum(PAYMENT_MEANS),
  amount: moneyField({ above: 0 }),
});
export type Payment = z.output<typeof paymentSchema>;

/** A line of the append-only journal. Money that goes back to the customer is negative. */
export interface JournalEntry {
  rank: number;
  invoiceId: string;
  date: IsoDate;
  means: Payment['means'];
  amount: Cents;
  /** The rank of the mistaken entry that this one cancels. */
  reverses: number | null;
  recordedAt: IsoInstant;
  /** SHA-256 of `chainedText`. */
  hash: string;
}

export function chainedText(entry: Omit<JournalEntry, 'hash'>, previousHash: string): string {
  const { rank, invoiceId, date, means, amount, reverses, recordedAt } = entry;
  return JSON.stringify([previousHash, rank, invoiceId, date, means, amount, reverses, recordedAt]);
}
