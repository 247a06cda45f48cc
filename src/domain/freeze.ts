import type { Company } from './company';
import type { Customer } from './customer';
import {
  SNAPSHOT_VERSION,
  type Buyer,
  type FrozenBase,
  type FrozenLine,
  type FrozenQuote,
  type Mention,
  type Seller,
} from './frozenDocument';
import { hasGoods, mentionsFor, type Unworded } from './legal/mentions';
import { withdrawalPages } from './legal/withdrawal';
import type { Project } from './project';
import { quoteTotals, type Quote, type QuoteContent } from './quote';
import { isPriced, type QuoteLine } from './quoteLine';
import { depositTotals, lineHt } from './totals';

export interface Parties {
  project: Project;
  customer: Customer;
  company: Company;
}

function freezeLine(line: QuoteLine): FrozenLine {
  if (!isPriced(line)) return line;
  const { costHt, indicative, sourceId, ...printed } = line;
  return { ...printed, totalHt: lineHt(line) };
}

export function withMentions<Document extends Unworded>(
  document: Document,
): Document & { mentions: Mention[] } {
  return { ...document, mentions: mentionsFor(document) };
}

export function sellerOf({ markupPct, defaultVat, quoteValidityDays, ...seller }: Company): Seller {
  return seller;
}

export function buyerOf({ id, notes, createdAt, updatedAt, ...buyer }: Customer): Buyer {
  return buyer;
}

/** Copies what a document prints, and nothing that the customer must not see. */
export function frozenContent(
  content: QuoteContent,
  { project, customer, company }: Parties,
): Omit<FrozenBase, 'number' | 'issueDate' | 'mentions'> {
  const { subject, vatTreatment, discountHt, completionDate, orderNo } = content;
  return {
    version: SNAPSHOT_VERSION,
    seller: sellerOf(company),
    buyer: buyerOf(customer),
    siteAddress: project.siteAddress,
    subject,
    vatTreatment,
    discountHt,
    completionDate,
    orderNo,
    lines: content.lines.map(freezeLine),
    subsidies: [...content.subsidies],
    totals: quoteTotals(content),
  };
}

export function frozenQuote(
  { number, revision, content }: Quote,
  parties: Parties,
  attached: Pick<FrozenQuote, 'sizing' | 'annexes'>,
): FrozenQuote {
  const base = frozenContent(content, parties);
  const { issueDate, validUntil, deposit, place, waste } = content;
  return withMentions({
    ...base,
    kind: 'quote' as const,
    number,
    revision,
    issueDate,
    validUntil,
    place,
    waste,
    deposit: deposit && depositTotals(base.totals, deposit),
    withdrawal: place === 'home' ? withdrawalPages(base.seller, hasGoods(base)) : null,
    ...attached,
    signature: null,
    evidence: null,
  });
}
