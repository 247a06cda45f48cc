import type { Message } from '@/i18n/message';
import { decimalField, optional, reasonOf, typedField, type Field } from './fields';
import { measured } from './sizingText';

export const MASS_UNITS = ['kg', 'g'] as const;
export type MassUnit = (typeof MASS_UNITS)[number];

const RULES = {
  kg: { field: decimalField({ decimals: 3, min: 0, max: 10_000 }), grams: 1000 },
  g: { field: decimalField({ decimals: 0, min: 0, max: 10_000_000 }), grams: 1 },
};

export function describeMass(grams: number): Message {
  return measured(grams / 1000, 'kg', 3);
}

/** Whole grams, or null if empty. A "g" or "kg" typed after the number wins over `unit`. */
export function massField(unit: MassUnit): Field<number | null> {
  return optional(
    typedField((typed, refuse) => {
      const [, figure = '', suffix] = /^(.*?)(kg|gr?)?$/is.exec(typed) ?? [];
      const { field, grams } = RULES[suffix ? (suffix.toLowerCase() === 'kg' ? 'kg' : 'g') : unit];
      const read = field.safeParse(figure);
      const [issue] = read.error?.issues ?? [];
      return issue ? refuse(reasonOf(issue)) : Math.round(Number(read.data) * grams);
    }),
    null,
  );
}
