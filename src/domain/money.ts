import Big from 'big.js';

/** A whole number of euro cents. */
export type Cents = number & { readonly unit: 'cents' };

/** An exact number in plain notation, with a point: "2", "-0.125". */
export type Decimal = string;

export const ZERO = 0 as Cents;

export function cents(count: number): Cents {
  if (!Number.isSafeInteger(count)) throw new RangeError(`${count} is not a whole number of cents`);
  // Adding zero turns -0 into 0.
  return (count + 0) as Cents;
}

/** The one rounding rule: to the cent, halves away from zero. */
export function roundToCents(exactCents: Big): Cents {
  return cents(Number(exactCents.round(0, Big.roundHalfUp).toFixed()));
}

export function eurosToCents(euros: Decimal): Cents {
  return roundToCents(new Big(euros).times(100));
}

export function centsToDecimal(amount: Cents): Decimal {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function sum(amounts: readonly Cents[]): Cents {
  return cents(amounts.reduce<number>((total, amount) => total + amount, 0));
}

export function subtract(amount: Cents, less: Cents): Cents {
  return cents(amount - less);
}

export function negate(amount: Cents): Cents {
  return cents(-amount);
}

export function percentOf(amount: Cents, percent: Decimal): Cents {
  return roundToCents(new Big(amount).times(percent).times('0.01'));
}

/** Shares an amount in proportion to weights, by largest remainder. Ties go to the earlier weight. */
export function share(amount: Cents, weights: readonly Cents[]): Cents[] {
  const whole = BigInt(sum(weights));
  if (whole === 0n) return weights.map(() => ZERO);
  const parts = weights.map((weight, index) => {
    const exact = BigInt(amount) * BigInt(weight);
    return { index, floor: Number(exact / whole), remainder: exact % whole };
  });
  const left = amount - parts.reduce((total, part) => total + part.floor, 0);
  const ranked = [...parts].sort((a, b) => Number(b.remainder - a.remainder) || a.index - b.index);
  return parts.map((part) => cents(part.floor + (ranked.indexOf(part) < left ? 1 : 0)));
}
