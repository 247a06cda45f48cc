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
import type { QuoteContent } from './quote';
import { isPriced, UNITS, type PricedLine, type QuoteLine } from './quoteLine';
import { RATES, VAT_RATES, type VatRate, type VatTreatment } from './vat';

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

/** Equipment and its supplies take the standard rate until the job is known to qualify for less. */
export function startingRate(
  kind: PricedLine['kind'],
  treatment: VatTreatment,
  { defaultVat }: Company,
): VatRate {
  const { allowed, standard } = RATES[treatment];
  return kind === 'equipment' || kind === 'supply' || !allowed.includes(defaultVat)
    ? standard
    : defaultVat;
}

/** An open quote follows the firm's regime, should that change. A rate that it lacks becomes the standard one. */
export function underRegime(content: QuoteContent, { vatRegime }: Company): QuoteContent {
  if (content.vatTreatment === vatRegime) return content;
  const { allowed, standard } = RATES[vatRegime];
  const lines = content.lines.map((line) =>
    isPriced(line) && !allowed.includes(line.vatRate) ? { ...line, vatRate: standard } : line,
  );
  return { ...content, vatTreatment: vatRegime, lines };
}

export function insertLine(
  lines: readonly QuoteLine[],
  index: number,
  ...added: QuoteLine[]
): QuoteLine[] {
  return [...lines.slice(0, index), ...added, ...lines.slice(index)];
}
