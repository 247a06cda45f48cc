import { sum, ZERO, type Cents } from './money';
import type { Priced } from './totals';

/** As printed on documents. */
export const UNITS = ['u', 'h', 'j', 'm', 'm²', 'kg', 'forfait'] as const;
export type Unit = (typeof UNITS)[number];

export interface PricedLine extends Readonly<Priced> {
  readonly id: string;
  readonly kind: 'equipment' | 'labour' | 'supply' | 'free';
  readonly label: string;
  readonly unit: Unit;
  readonly modelId: string | null;
  /** The installer's purchase cost per unit. It never reaches a document. */
  readonly costHt: Cents | null;
  /** The price is the app's estimate, which the installer has neither edited nor confirmed. */
  readonly indicative: boolean;
  /** The equipment set or duct network that added the line. Adding it again replaces its lines. */
  readonly sourceId: string | null;
}

/** A section's title, or a remark. */
export interface WordsLine {
  readonly id: string;
  readonly kind: 'section' | 'text';
  readonly label: string;
}

export type QuoteLine = PricedLine | WordsLine;

/** What another screen offers to a quote, which gives it an id and a VAT rate. */
export type OfferedLine = Omit<PricedLine, 'id' | 'vatRate' | 'discountPct' | 'sourceId'>;

export function isPriced<Line extends Pick<QuoteLine, 'kind'>>(
  line: Line,
): line is Exclude<Line, WordsLine> {
  return line.kind !== 'section' && line.kind !== 'text';
}

/** The total of each section, by the id of its title. */
export function sectionTotals<Line extends Pick<QuoteLine, 'id' | 'kind'>>(
  lines: readonly Line[],
  amountOf: (line: Exclude<Line, WordsLine>) => Cents,
): Map<string, Cents> {
  const totals = new Map<string, Cents>();
  let section: string | null = null;
  for (const line of lines) {
    if (line.kind === 'section') totals.set((section = line.id), ZERO);
    if (section !== null && isPriced(line))
      totals.set(section, sum([totals.get(section) ?? ZERO, amountOf(line)]));
  }
  return totals;
}
