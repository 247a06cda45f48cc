import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date, "2027-03-15". It has no zone, so it never moves, and it sorts as text. */
export type IsoDate = string;

/** A moment in UTC, as `Date.toISOString` writes it. */
export type IsoInstant = string;

/** The device's calendar date at that moment. */
export function localDate(moment: Date): IsoDate {
  return formatISO(moment, { representation: 'date' });
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return localDate(addDaysToDate(parseISO(date), days));
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

export function yearOf(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

export function addMonths(date: IsoDate, months: number): IsoDate {
  return localDate(addMonthsToDate(parseISO(date), months));
}
