import Big from 'big.js';
import { isExists } from 'date-fns/isExists';
import type { IsoDate } from './dates';
import type { Decimal } from './money';

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = [/^(\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/, /^(\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/];

export interface TypedNumber {
  value: Decimal;
  /** As typed, trailing zeros included: "1,000" has three, and may have meant a thousand. */
  decimals: number;
}

/** Reads a number with a comma or a point, spaces, and € or %. Of two separators, the last is decimal. */
export function readNumber(typed: string): TypedNumber | null {
  const [, sign = '', digits = ''] =
    /^€?([-−–+]?)€?(.*?)[€%]?$/.exec(typed.replace(/\s/g, '')) ?? [];
  const match = [PLAIN, ...GROUPED].map((form) => form.exec(digits)).find(Boolean);
  if (!match || !/\d/.test(digits)) return null;
  const [, whole = '', fraction = ''] = match;
  const size = new Big(`0${whole.replace(/\D/g, '')}.${fraction}0`);
  const negative = sign !== '' && sign !== '+' && !size.eq(0);
  return { value: (negative ? size.neg() : size).toFixed(), decimals: fraction.length };
}

/** Reads a date typed day first (6/1/27, 06.01.2027, 06012027) or as 2027-01-06. */
export function readDate(typed: string): IsoDate | null {
  const dayFirst = typed.trim().replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$3/$2/$1');
  const match =
    /^(\d\d?)[-/. ]+(\d\d?)[-/. ]+(\d\d|\d{4})$/.exec(dayFirst) ??
    /^(\d\d)(\d\d)(\d\d|\d{4})$/.exec(dayFirst);
  if (!match) return null;
  const [, day = '', month = '', typedYear = ''] = match;
  const year = typedYear.length === 2 ? `20${typedYear}` : typedYear;
  if (!isExists(Number(year), Number(month) - 1, Number(day))) return null;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}
