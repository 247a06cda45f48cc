// How each kind of invoice follows from a signed quote or an earlier invoice.
import { formatPercent } from '@/i18n/format';
import { addDays, localDate, type IsoDate } from './dates';
import { frozenContent, withMentions, type Parties } from './freeze';
import type {
  DocumentReference,
  FrozenInvoice,
  FrozenPricedLine,
  FrozenQuote,
} from './frozenDocument';
import { firstPaymentDate } from './legal/withdrawal';
import { negate, percentOf, subtract, sum, ZERO, type Cents } from './money';
import type { QuoteContent } from './quote';
import { isPriced, type QuoteLine } from './quoteLine';
import { Refusal } from './refusal';
import { remainingTotals, totalsOfRates, type Totals } from './totals';
import type { VatRate } from './vat';

const text = {
  nothing: { en: 'Enter an amount to credit.', fr: 'Saisissez un montant à créditer.' },
  tooMuch: {
    en: 'A credit note cannot exceed what is left of its invoice.',
    fr: 'Un avoir ne peut pas dépasser ce qui reste de sa facture.',
  },
};

const latest = (date: IsoDate, other: IsoDate | null): IsoDate =>
  other && other > date ? other : date;
const referenceOf = ({ number, issueDate }: DocumentReference): DocumentReference => ({
  number,
  issueDate,
});

/** Payment runs from the end of the work, or from today if that is past. */
function dueDate(
  { completionDate, seller }: Pick<FrozenInvoice, 'completionDate' | 'seller'>,
  { issueDate }: DocumentReference,
  payableFrom: IsoDate | null,
): IsoDate {
  return latest(addDays(latest(issueDate, completionDate), seller.paymentDays), payableFrom);
}

function linePerRate(
  { byRate }: Pick<Totals, 'byRate'>,
  label: string,
  qty: '1' | '-1',
): FrozenPricedLine[] {
  return byRate
    .filter(({ base }) => base !== 0)
    .map(({ rate, base }) => ({
      id: `${label} ${rate}`,
      kind: 'free',
      label: rate === '0' ? label : `${label}, part à ${formatPercent(rate, 'fr')}`,
      qty,
      unit: 'forfait',
      unitHt: base,
      discountPct: '0',
      vatRate: rate,
      modelId: null,
      totalHt: qty === '1' ? base : negate(base),
    }));
}

function wholeInvoice(quote: FrozenQuote, issue: DocumentReference): FrozenInvoice {
  const {
    revision,
    validUntil,
    deposit,
    signature,
    evidence,
    withdrawal,
    sizing,
    annexes,
    place,
    waste,
    ...shared
  } = quote;
  const from =
    place === 'home' && signature
      ? firstPaymentDate(localDate(new Date(signature.signedAt)))
      : null;
  const payableFrom = from && from > issue.issueDate ? from : null;
  return withMentions({
    ...shared,
    ...issue,
    kind: 'invoice' as const,
    dueDate: dueDate(quote, issue, payableFrom),
    payableFrom,
    quote: referenceOf(quote),
    cites: [],
  });
}

/** The one invoice that a signature issues: the deposit if there is one, else the whole quote. */
export function signingInvoice(quote: FrozenQuote, issue: DocumentReference): FrozenInvoice {
  const whole = wholeInvoice(quote, issue);
  if (!quote.deposit) return whole;
  return withMentions({
    ...whole,
    kind: 'deposit' as const,
    dueDate: latest(issue.issueDate, whole.payableFrom),
    lines: linePerRate(quote.deposit, `Acompte sur le devis ${quote.number}`, '1'),
    totals: totalsOfRates(quote.deposit.byRate.filter(({ base }) => base !== 0)),
    discountHt: ZERO,
    subsidies: [],
  });
}

/** What is left of a quote once the work is done. `left` is the quote less what stands invoiced. */
export function balanceInvoice(
  quote: FrozenQuote,
  left: Totals,
  deposits: readonly DocumentReference[],
  issue: DocumentReference,
): FrozenInvoice {
  const whole = wholeInvoice(quote, issue);
  if (deposits.length === 0) return whole;
  const deducted = linePerRate(
    remainingTotals(quote.totals, left),
    `Acompte déjà facturé (${deposits.map(({ number }) => number).join(', ')})`,
    '-1',
  );
  // Without a section of their own, the deductions would count in the last one's subtotal.
  const heading = whole.lines.some(({ kind }) => kind === 'section')
    ? [{ id: 'deposits', kind: 'section' as const, label: 'Acomptes' }]
    : [];
  return withMentions({
    ...whole,
    kind: 'balance' as const,
    lines: [...whole.lines, ...heading, ...deducted],
    totals: left,
    cites: deposits.map(referenceOf),
  });
}

/** The totals of a credit of these bases. Crediting all that is left at a rate takes all its VAT too. */
export function creditTotals(left: Totals, bases: Partial<Record<VatRate, Cents>>): Totals {
  const credited = left.byRate.flatMap(({ rate, base: most, vat: mostVat }) => {
    const base = bases[rate] ?? ZERO;
    if (base < 0 || base > most) throw new Refusal(text.tooMuch);
    const vat = percentOf(base, rate);
    return base === 0 ? [] : [{ rate, base, vat: base === most || vat > mostVat ? mostVat : vat }];
  });
  if (credited.length === 0) throw new Refusal(text.nothing);
  return totalsOfRates(credited);
}

/** A credit note for all of an invoice copies it. One for a part has a line per rate. */
export function creditNote(
  invoice: FrozenInvoice,
  totals: Totals,
  reason: string,
  issue: DocumentReference,
): FrozenInvoice {
  const whole = totals.totalTtc === invoice.totals.totalTtc;
  return withMentions({
    ...invoice,
    ...issue,
    ...(!whole && {
      totals,
      lines: linePerRate(totals, reason || `Avoir sur la facture ${invoice.number}`, '1'),
      discountHt: ZERO,
    }),
    kind: 'creditNote' as const,
    credits: invoice.kind,
    subsidies: [],
    dueDate: issue.issueDate,
    cites: [referenceOf(invoice)],
  });
}

/** The part of a whole-document discount that falls on each rate. */
export function discountByRate({
  lines,
  totals,
}: Pick<FrozenInvoice, 'lines' | 'totals'>): { rate: VatRate; amount: Cents }[] {
  const priced = lines.filter(isPriced);
  return totals.byRate
    .map(({ rate, base }) => ({
      rate,
      amount: subtract(
        sum(priced.filter(({ vatRate }) => vatRate === rate).map(({ totalHt }) => totalHt)),
        base,
      ),
    }))
    .filter(({ amount }) => amount !== 0);
}

/** An invoice's lines, ready to edit. Deductions and the discount become negative lines at their rates. */
export function editableLines(invoice: FrozenInvoice): QuoteLine[] {
  const discount = {
    byRate: discountByRate(invoice).map(({ rate, amount }) => ({ rate, base: amount, vat: ZERO })),
  };
  return [...invoice.lines, ...linePerRate(discount, 'Remise', '-1')].map((line) => {
    if (!isPriced(line)) return line;
    const { totalHt, ...kept } = line;
    return {
      ...kept,
      ...(line.qty === '-1' && { qty: '1', unitHt: totalHt }),
      costHt: null,
      indicative: false,
      sourceId: null,
    };
  });
}

/** An invoice typed line by line: with no quote, or in place of one that was credited. */
export function typedInvoice(
  content: QuoteContent,
  parties: Parties,
  replaced: FrozenInvoice | null,
  issue: DocumentReference,
): FrozenInvoice {
  const base = frozenContent(content, parties);
  const { kind = 'invoice', quote = null, cites = [] } = replaced ?? {};
  const payableFrom =
    replaced?.payableFrom && replaced.payableFrom > issue.issueDate ? replaced.payableFrom : null;
  const due =
    kind === 'deposit' ? latest(issue.issueDate, payableFrom) : dueDate(base, issue, payableFrom);
  return withMentions({ ...base, ...issue, kind, quote, cites, payableFrom, dueDate: due });
}
