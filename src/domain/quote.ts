import type { IsoDate, IsoInstant } from './dates';
import type { AnnexKind } from './forms/form';
import type { JobKind } from './legal/jobRates';
import { subtract, sum, type Cents } from './money';
import { isPriced, type QuoteLine } from './quoteLine';
import { computeTotals, type Deposit, type Totals } from './totals';
import type { VatTreatment } from './vat';

export const QUOTE_STATUSES = ['draft', 'sent', 'signed', 'refused'] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

/** At the customer's home, at the firm's, or at home for an urgent repair. */
export const SIGNING_PLACES = ['home', 'premises', 'urgent'] as const;
export type SigningPlace = (typeof SIGNING_PLACES)[number];

/** A grant that comes off after the total with tax. */
export interface Subsidy {
  label: string;
  amount: Cents;
}

/** All that the editor changes. It is immutable: an edit makes a new one. */
export interface QuoteContent {
  subject: string;
  issueDate: IsoDate;
  validUntil: IsoDate;
  /** When the work is planned to be finished. */
  completionDate: IsoDate;
  lines: readonly QuoteLine[];
  vatTreatment: VatTreatment;
  discountHt: Cents;
  deposit: Deposit | null;
  subsidies: readonly Subsidy[];
  /** Null until the questions on VAT are answered. */
  job: JobKind | null;
  place: SigningPlace;
  /** The job's waste: how much, how it is removed, and at what cost. */
  waste: string;
  /** A business customer's order number. */
  orderNo: string;
  withSizingNote: boolean;
  annexes: readonly AnnexKind[];
}

export interface Quote {
  id: string;
  number: string;
  /** Printed from 2 on. It rises at the first edit after each sending. */
  revision: number;
  /** Rises at every save, so that a signature can tell that the quote is still the one shown. */
  saveCount: number;
  projectId: string;
  status: QuoteStatus;
  content: QuoteContent;
  sentAt: IsoInstant | null;
  signedAt: IsoInstant | null;
  signerName: string | null;
  withdrawnAt: IsoInstant | null;
}

export function quoteTotals({
  lines,
  discountHt,
}: Pick<QuoteContent, 'lines' | 'discountHt'>): Totals {
  return computeTotals(lines.filter(isPriced), discountHt);
}

/** A quote still open to edits and to a signature. */
export function isOpen(status: QuoteStatus): boolean {
  return status === 'draft' || status === 'sent';
}

export function isExpired(status: QuoteStatus, validUntil: IsoDate, today: IsoDate): boolean {
  return isOpen(status) && today > validUntil;
}

export function leftToPay({ totalTtc }: Totals, subsidies: readonly Subsidy[]): Cents {
  return subtract(totalTtc, sum(subsidies.map(({ amount }) => amount)));
}
