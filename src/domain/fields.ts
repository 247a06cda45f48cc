// The rules of typed fields. Each takes the text as typed and gives a clean value, or a Message.
import { z } from 'zod';
import { formatDecimal } from '@/i18n/format';
import { inEachLanguage, type Message } from '@/i18n/message';
import type { IsoDate } from './dates';
import { eurosToCents, type Cents, type Decimal } from './money';
import { Refusal } from './refusal';
import { readDate, readNumber } from './typedValues';

export type Field<Value> = z.ZodType<Value, string>;

export const MAX_EUROS = 9_999_999;

const bound = (words: Message, value: number): Message =>
  inEachLanguage((language) => `${words[language]} ${formatDecimal(String(value), language)}.`);

const text = {
  required: { en: 'Fill in this field.', fr: 'Renseignez ce champ.' },
  invalid: { en: 'Check this value.', fr: 'Vérifiez cette valeur.' },
  notNumber: { en: 'Enter a number, such as 12.5.', fr: 'Saisissez un nombre, par exemple 12,5.' },
  notWhole: { en: 'Enter a whole number.', fr: 'Saisissez un nombre entier.' },
  notDate: { en: 'Enter a date as DD/MM/YYYY.', fr: 'Saisissez une date au format JJ/MM/AAAA.' },
  notEmail: {
    en: 'Enter an address such as name@example.fr.',
    fr: 'Saisissez une adresse comme nom@exemple.fr.',
  },
  notPhone: {
    en: 'Enter a number such as 06 12 34 56 78.',
    fr: 'Saisissez un numéro comme 06 12 34 56 78.',
  },
  above: { en: 'Must be more than', fr: 'Doit être supérieur à' },
  atLeast: { en: 'Must be at least', fr: 'Doit valoir au moins' },
  atMost: { en: 'Must be at most', fr: 'Doit valoir au plus' },
  tooLong: (length: number): Message => ({
    en: `${length} characters at most.`,
    fr: `${length} caractères au plus.`,
  }),
  tooPrecise: (decimals: number): Message => ({
    en: `Too many decimals: ${decimals} at most. Separate thousands with a space.`,
    fr: `Trop de décimales : ${decimals} au plus. Séparez les milliers par une espace.`,
  }),
};

/** The second argument of zod's `refine`. `path` names the field when the rule spans several. */
export function because(
  reason: Message,
  ...path: (string | number)[]
): { params: { reason: Message }; path: (string | number)[] } {
  return { params: { reason }, path };
}

/** For `superRefine`: gives the function that turns down a field, named as in Formik, unless `given` is truthy. */
export function required(
  context: z.RefinementCtx,
): (name: string, given: unknown, reason?: Message) => void {
  return (name, given, reason = text.required) => {
    if (!given) context.addIssue({ code: 'custom', ...because(reason, ...name.split('.')) });
  };
}

export function reasonOf(issue: z.core.$ZodIssue): Message {
  return (issue.code === 'custom' && (issue.params?.reason as Message | undefined)) || text.invalid;
}

/** Parses outside a form: the first broken rule becomes a Refusal. */
export function parseOrRefuse<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal(issue ? reasonOf(issue) : text.invalid);
}

/** A field read by a function of the trimmed text, which calls `refuse` to turn it down. */
export function typedField<Value>(
  read: (typed: string, refuse: (reason: Message) => never) => Value,
): Field<Value> {
  return z.string().transform((typed, context) =>
    read(typed.trim(), (reason) => {
      context.addIssue({ code: 'custom', params: { reason } });
      return z.NEVER;
    }),
  );
}

/** Lets a field stay empty, which gives `empty`. */
export function optional<Value, const Empty>(
  field: Field<Value>,
  empty: Empty,
): Field<Value | Empty> {
  return typedField<Value | Empty>((typed, refuse) => {
    if (typed === '') return empty;
    const result = field.safeParse(typed);
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    return refuse(issue ? reasonOf(issue) : text.invalid);
  });
}

export function requiredText(maxLength = 200): Field<string> {
  return typedField((typed, refuse) => {
    if (typed === '') return refuse(text.required);
    return typed.length > maxLength ? refuse(text.tooLong(maxLength)) : typed;
  });
}

export function optionalText(maxLength = 200): Field<string> {
  return optional(requiredText(maxLength), '');
}

export interface NumberRule {
  decimals: number;
  above?: number;
  min?: number;
  max: number;
}

/** An exact number: a quantity or a percentage. */
export function decimalField({ decimals, above, min, max }: NumberRule): Field<Decimal> {
  return typedField((typed, refuse) => {
    if (typed === '') return refuse(text.required);
    const read = readNumber(typed);
    if (!read) return refuse(text.notNumber);
    if (read.decimals > decimals)
      return refuse(decimals ? text.tooPrecise(decimals) : text.notWhole);
    const size = Number(read.value);
    if (above !== undefined && size <= above) return refuse(bound(text.above, above));
    if (min !== undefined && size < min) return refuse(bound(text.atLeast, min));
    return size > max ? refuse(bound(text.atMost, max)) : read.value;
  });
}

/** A measurement or a count. */
export function numberField(rule: NumberRule): Field<number> {
  return decimalField(rule).transform(Number);
}

/** A sum in euros. It may be negative unless the rule says otherwise. */
export function moneyField(rule: Partial<Omit<NumberRule, 'decimals'>> = {}): Field<Cents> {
  return decimalField({ decimals: 2, min: -MAX_EUROS, max: MAX_EUROS, ...rule }).transform(
    eurosToCents,
  );
}

export const percentField: Field<Decimal> = decimalField({ decimals: 2, min: 0, max: 100 });

export const dateField: Field<IsoDate> = typedField(
  (typed, refuse) => readDate(typed) ?? refuse(typed === '' ? text.required : text.notDate),
);

export const emailField: Field<string> = requiredText().refine(
  (typed) => z.regexes.unicodeEmail.test(typed),
  because(text.notEmail),
);

export const phoneField: Field<string> = requiredText(30).refine(
  (typed) => /^\+?\d{4,15}$/.test(typed.replace(/[\s().\-/]/g, '')),
  because(text.notPhone),
);
