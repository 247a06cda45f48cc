import Big from 'big.js';
import {
  percentOf,
  roundToCents,
  share,
  subtract,
  sum,
  ZERO,
  type Cents,
  type Decimal,
} from './money';
import type { VatRate } from './vat';

export interface Priced {
  qty: Decimal;
  unitHt: Cents;
  discountPct: Decimal;
  vatRate: VatRate;
}

export interface RateTotal {
  rate: VatRate;
  base: Cents;
  vat: Cents;
}

export interface Totals {
  /** Highest rate first. */
  byRate: RateTotal[];
  totalHt: Cents;
  totalVat: Cents;
  totalTtc: Cents;
}

export type Deposit = { kind: 'percent'; percent: Decimal } | { kind: 'amount'; amountTtc: Cents };

// Lines are immutable, so an edit to one line of a long quote recomputes only that line.
const knownLines = new WeakMap<object, Cents>();

export function lineHt(line: Readonly<Omit<Priced, 'vatRate'>>): Cents {
  let amount = knownLines.get(line);
  if (amount === undefined) {
    const kept = new Big(100).minus(line.discountPct).times('0.01');
    amount = roundToCents(new Big(line.qty).times(line.unitHt).times(kept));
    knownLines.set(line, amount);
  }
  return amount;
}

export function totalsOfRates(byRate: RateTotal[]): Totals {
  const totalHt = sum(byRate.map(({ base }) => base));
  const totalVat = sum(byRate.map(({ vat }) => vat));
  return { byRate, totalHt, totalVat, totalTtc: sum([totalHt, totalVat]) };
}

function highestFirst(rates: readonly VatRate[]): VatRate[] {
  return [...new Set(rates)].sort((a, b) => Number(b) - Number(a));
}

function taxed(rate: VatRate, base: Cents): RateTotal {
  return { rate, base, vat: percentOf(base, rate) };
}

/** The totals of every editor, list, PDF and XML. VAT is rounded once per rate. */
export function computeTotals(lines: readonly Priced[], discountHt: Cents = ZERO): Totals {
  const rates = highestFirst(lines.map((line) => line.vatRate));
  const bases = rates.map((rate) => sum(lines.filter((line) => line.vatRate === rate).map(lineHt)));
  const discounts = share(
    discountHt,
    bases.map((base) => (base > 0 ? base : ZERO)),
  );
  return totalsOfRates(
    rates.map((rate, index) =>
      taxed(rate, subtract(bases[index] ?? ZERO, discounts[index] ?? ZERO)),
    ),
  );
}

export function depositTotals(whole: Totals, deposit: Deposit): Totals {
  if (deposit.kind === 'percent') {
    return totalsOfRates(
      whole.byRate.map(({ rate, base }) => taxed(rate, percentOf(base, deposit.percent))),
    );
  }
  const shares = share(
    deposit.amountTtc,
    whole.byRate.map(({ base, vat }) => sum([base, vat])),
  );
  return totalsOfRates(
    whole.byRate.map(({ rate }, index) => {
      const withTax = shares[index] ?? ZERO;
      const base = roundToCents(new Big(withTax).times(100).div(new Big(rate).plus(100)));
      return { rate, base, vat: subtract(withTax, base) };
    }),
  );
}

/** `whole` less `part`, per rate, in base and in VAT, so that the two add up to the cent. */
export function remainingTotals(whole: Totals, part: Totals): Totals {
  const at = ({ byRate }: Totals, rate: VatRate): RateTotal =>
    byRate.find((each) => each.rate === rate) ?? { rate, base: ZERO, vat: ZERO };
  return totalsOfRates(
    highestFirst([...whole.byRate, ...part.byRate].map(({ rate }) => rate)).map((rate) => ({
      rate,
      base: subtract(at(whole, rate).base, at(part, rate).base),
      vat: subtract(at(whole, rate).vat, at(part, rate).vat),
    })),
  );
}
