import { z } from 'zod';
import type { Company } from './company';
import {
  because,
  dateField,
  decimalField,
  moneyField,
  optional,
  percentField,
  requiredText,
} from './fields';
import { JOB_RATES } from './legal/jobRates';
import type { QuoteContent } from './quote';
import { isPriced, UNITS, type PricedLine, type QuoteLine } from './quoteLine';
import { RATES, VAT_RATES, type VatRate } from './vat';

const text = {
  beforeIssue: { en: 'This is before the quote’s date.', fr: 'Cette date précède celle du devis.' },
};

export const quantityField = decimalField({ decimals: 3, above: 0, max: 99_999 });

export const figuresSchema = z.object({
  qty: quantityField,
  unitHt: moneyField(),
  discountPct: optional(percentField, '0'),
  vatRate: z.enum(VAT_RATES),
});

export const lineSchema = figuresSchema.extend({
  label: requiredText(10_000),
  unit: z.enum(UNITS),
});

export const quoteTermsSchema = z
  .object({
    subject: requiredText(),
    issueDate: dateField,
    validUntil: dateField,
    completionDate: dateField,
  })
  .refine(
    ({ issueDate, validUntil }) => validUntil >= issueDate,
    because(text.beforeIssue, 'validUntil'),
  );

export const wordsSchema = lineSchema.pick({ label: true });

/** Equipment and its supplies take the standard rate until the job is known to qualify for less. */
export function startingRate(
  kind: PricedLine['kind'],
  { vatTreatment, job }: QuoteContent,
  { defaultVat }: Company,
): VatRate {
  const { allowed, standard } = RATES[vatTreatment];
  const goods = kind === 'equipment' || kind === 'supply';
  if (job && vatTreatment === 'mainland') return JOB_RATES[job][goods ? 'equipment' : 'labour'];
  return goods || !allowed.includes(defaultVat) ? standard : defaultVat;
}

/** Applies new answers on VAT to every line. */
export function withVat(
  content: QuoteContent,
  answers: Partial<Pick<QuoteContent, 'job' | 'vatTreatment'>>,
  company: Company,
): QuoteContent {
  const changed = { ...content, ...answers };
  return {
    ...changed,
    lines: content.lines.map((line) =>
      isPriced(line) ? { ...line, vatRate: startingRate(line.kind, changed, company) } : line,
    ),
  };
}

export function chargesVat({ vatRegime }: Company): boolean {
  return vatRegime === 'mainland' || vatRegime === 'overseas';
}

/** An open quote follows the firm's regime, should that change. */
export function underRegime(content: QuoteContent, company: Company): QuoteContent {
  const fits =
    content.vatTreatment === company.vatRegime ||
    (content.vatTreatment === 'reverseCharge' && chargesVat(company));
  return fits ? content : withVat(content, { vatTreatment: company.vatRegime }, company);
}

export function insertLine(
  lines: readonly QuoteLine[],
  index: number,
  ...added: QuoteLine[]
): QuoteLine[] {
  return [...lines.slice(0, index), ...added, ...lines.slice(index)];
}
