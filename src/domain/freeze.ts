import type { Company } from './company';
import type { Customer } from './customer';
import { addDays } from './dates';
import {
  SNAPSHOT_VERSION,
  type DocumentReference,
  type FrozenInvoice,
  type FrozenLine,
  type FrozenQuote,
} from './frozenDocument';
import { mentionsFor } from './legal/mentions';
import type { Project } from './project';
import { quoteTotals, type Quote } from './quote';
import { isPriced, type QuoteLine } from './quoteLine';
import { depositTotals, lineHt } from './totals';

function freezeLine(line: QuoteLine): FrozenLine {
  if (!isPriced(line)) return line;
  const { costHt, indicative, sourceId, ...printed } = line;
  return { ...printed, totalHt: lineHt(line) };
}

function withMentions<
  Document extends Omit<FrozenQuote, 'mentions'> | Omit<FrozenInvoice, 'mentions'>,
>(document: Document): Document & Pick<FrozenQuote, 'mentions'> {
  return { ...document, mentions: mentionsFor(document) };
}

/** Copies what a quote prints, and nothing that the customer must not see. */
export function frozenQuote(
  { number, revision, content }: Quote,
  project: Project,
  customer: Customer,
  company: Company,
): FrozenQuote {
  const { markupPct, defaultVat, quoteValidityDays, ...seller } = company;
  const { id, notes, createdAt, updatedAt, ...buyer } = customer;
  const totals = quoteTotals(content);
  return withMentions({
    ...content,
    kind: 'quote' as const,
    version: SNAPSHOT_VERSION,
    number,
    revision,
    seller,
    buyer,
    siteAddress: project.siteAddress,
    lines: content.lines.map(freezeLine),
    subsidies: [...content.subsidies],
    totals,
    deposit: content.deposit && depositTotals(totals, content.deposit),
    signature: null,
  });
}

/** The invoice for a whole quote. Payment runs from the end of the work, or from today if that is past. */
export function invoiceOfQuote(quote: FrozenQuote, issue: DocumentReference): FrozenInvoice {
  const { revision, validUntil, deposit, signature, ...shared } = quote;
  const start = quote.completionDate > issue.issueDate ? quote.completionDate : issue.issueDate;
  return withMentions({
    ...shared,
    ...issue,
    kind: 'invoice' as const,
    dueDate: addDays(start, quote.seller.paymentDays),
    quote: { number: quote.number, issueDate: quote.issueDate },
    cites: [],
  });
}

export function wholeCreditNote(invoice: FrozenInvoice, issue: DocumentReference): FrozenInvoice {
  return withMentions({
    ...invoice,
    ...issue,
    kind: 'creditNote' as const,
    dueDate: issue.issueDate,
    cites: [{ number: invoice.number, issueDate: invoice.issueDate }],
  });
}
