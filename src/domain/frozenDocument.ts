// An issued document holds its own copy of everything that it prints. The PDF, the XML and a whole
// credit note copy these figures and words, and never work them out again.
import { inEachLanguage, type Message } from '@/i18n/message';
import type { Address } from './address';
import type { Company } from './company';
import type { CustomerDetails } from './customer';
import type { IsoDate } from './dates';
import type { FrozenForm } from './forms/form';
import type { WithdrawalPages } from './legal/withdrawal';
import type { Cents } from './money';
import type { SigningPlace, Subsidy } from './quote';
import type { PricedLine, WordsLine } from './quoteLine';
import type { Signature } from './signature';
import type { SizingNote } from './sizingText';
import type { Totals } from './totals';
import type { VatTreatment } from './vat';

export const SNAPSHOT_VERSION = 1;

export type Seller = Omit<Company, 'markupPct' | 'defaultVat' | 'quoteValidityDays'>;
export type Buyer = Omit<CustomerDetails, 'notes'>;

export type FrozenPricedLine = Omit<PricedLine, 'costHt' | 'indicative' | 'sourceId'> & {
  totalHt: Cents;
};
export type FrozenLine = FrozenPricedLine | WordsLine;

/** A paragraph of terms or legal wording, in French. */
export interface Mention {
  /** Names the paragraph for the XML and for tests. */
  key: string;
  title: string;
  text: string;
}

export interface DocumentReference {
  number: string;
  issueDate: IsoDate;
}

export interface FrozenBase extends DocumentReference {
  version: typeof SNAPSHOT_VERSION;
  seller: Seller;
  buyer: Buyer;
  siteAddress: Address | null;
  subject: string;
  lines: FrozenLine[];
  vatTreatment: VatTreatment;
  /** The whole-document discount, already taken off `totals`. */
  discountHt: Cents;
  totals: Totals;
  subsidies: Subsidy[];
  /** When the work was, or is planned to be, finished. */
  completionDate: IsoDate;
  orderNo: string;
  mentions: Mention[];
}

export interface FrozenQuote extends FrozenBase {
  kind: 'quote';
  revision: number;
  validUntil: IsoDate;
  deposit: Totals | null;
  place: SigningPlace;
  waste: string;
  withdrawal: WithdrawalPages | null;
  sizing: SizingNote | null;
  annexes: FrozenForm[];
  signature: Signature | null;
  /** The hash of the PDF that the signer was shown, and the boxes that they ticked. */
  evidence: { shownSha256: string; consents: string[] } | null;
}

export type InvoiceKind = 'invoice' | 'deposit' | 'balance' | 'creditNote';

/** A credit note's amounts are positive, like those of the invoice that it takes back. */
export interface FrozenInvoice extends FrozenBase {
  kind: InvoiceKind;
  dueDate: IsoDate;
  /** Set while a signature at home bars any payment. */
  payableFrom: IsoDate | null;
  /** On a credit note, the kind of invoice that it takes back. */
  credits?: InvoiceKind;
  quote: DocumentReference | null;
  /** The invoice that a credit note takes back, or the deposits that a balance deducts. */
  cites: DocumentReference[];
}

export type FrozenDocument = FrozenQuote | FrozenInvoice;

export const KIND_NAMES: Record<FrozenDocument['kind'], Message> = {
  quote: { en: 'Quote', fr: 'Devis' },
  invoice: { en: 'Invoice', fr: 'Facture' },
  deposit: { en: 'Deposit invoice', fr: 'Facture d’acompte' },
  balance: { en: 'Balance invoice', fr: 'Facture de solde' },
  creditNote: { en: 'Credit note', fr: 'Avoir' },
};

export function documentTitle({ kind, number }: Pick<FrozenDocument, 'kind' | 'number'>): Message {
  return inEachLanguage((language) => `${KIND_NAMES[kind][language]} ${number}`);
}
