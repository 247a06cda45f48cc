import { format } from 'date-fns/format';
import type { IsoDate, IsoInstant } from '@/domain/dates';
import { centsToDecimal, type Cents, type Decimal } from '@/domain/money';
import type { Language } from './message';

// Formats are written here, not taken from Intl: Hermes has gaps in it, and its French output holds
// U+202F, which many fonts lack.
export const NO_BREAK_SPACE = '\u00a0';

/** 1234.5 reads "1 234,5" in French and "1234.5" in English. */
export function formatDecimal(value: Decimal, language: Language): string {
  if (language === 'en') return value;
  const [whole = '', fraction] = value.split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
  return fraction === undefined ? grouped : `${grouped},${fraction}`;
}

/** A measurement, rounded to at most `decimals`, with its unit if one is given. */
export function formatNumber(value: number, language: Language, decimals = 0, unit = ''): string {
  const figure = formatDecimal(String(Number(value.toFixed(decimals))), language);
  return unit ? `${figure}${NO_BREAK_SPACE}${unit}` : figure;
}

/** An amount with no currency sign. */
function formatAmount(amount: Cents, language: Language): string {
  return formatDecimal(centsToDecimal(amount), language);
}

export function formatMoney(amount: Cents, language: Language): string {
  return `${formatAmount(amount, language)}${NO_BREAK_SPACE}€`;
}

export function formatPercent(value: Decimal, language: Language): string {
  return `${formatDecimal(value, language)}${NO_BREAK_SPACE}%`;
}

/** Day first in both languages, as on the documents. */
export function formatDate(date: IsoDate): string {
  return date.split('-').reverse().join('/');
}

export function formatInstant(instant: IsoInstant): string {
  return format(new Date(instant), 'dd/MM/yyyy HH:mm');
}

/** A number as a field holds it before the user edits it. */
export function formatForField(value: Decimal | number | null, language: Language): string {
  if (value === null) return '';
  return language === 'fr' ? String(value).replace('.', ',') : String(value);
}

export function formatMoneyForField(amount: Cents | null, language: Language): string {
  return formatForField(amount === null ? null : centsToDecimal(amount), language);
}
