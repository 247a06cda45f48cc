import { z } from 'zod';
import type { Message } from '@/i18n/message';
import type { Address } from '../address';
import { optionalText, requiredText } from '../fields';
import type { Buyer, Seller } from '../frozenDocument';
import type { Drawing, Signature } from '../signature';
import { acceptanceSchema, completeAcceptance, completeLifting, liftingSchema } from './acceptance';
import { completeContract, contractSchema } from './contract';
import { completeIntervention, interventionSchema } from './intervention';

/** Those that a quote can carry. */
export const ANNEX_KINDS = ['intervention', 'contract', 'acceptance'] as const;
export type AnnexKind = (typeof ANNEX_KINDS)[number];

/** `schema` takes a form that is only begun, `complete` one that may be signed. */
export const FORMS = {
  intervention: {
    name: { en: 'Intervention sheet', fr: 'Fiche d’intervention' },
    series: 'FI',
    schema: interventionSchema,
    complete: completeIntervention,
  },
  contract: {
    name: { en: 'Assembly contract', fr: 'Contrat d’assemblage' },
    series: 'CA',
    schema: contractSchema,
    complete: completeContract,
  },
  acceptance: {
    name: { en: 'Acceptance report', fr: 'Procès-verbal de réception' },
    series: 'PV',
    schema: acceptanceSchema,
    complete: completeAcceptance,
  },
  lifting: {
    name: { en: 'Lifting of reservations', fr: 'Levée des réserves' },
    series: 'PV',
    schema: liftingSchema,
    complete: completeLifting,
  },
} as const satisfies Record<
  string,
  { name: Message; series: string; schema: z.ZodType; complete: z.ZodType }
>;

export type FormKind = keyof typeof FORMS;
type SchemaOf<Kind extends FormKind> = (typeof FORMS)[Kind]['schema'];

/** A form is stored as it was typed until it is signed, so that nothing typed is ever lost. */
export type TypedForm = {
  [Kind in FormKind]: { kind: Kind; typed: z.input<SchemaOf<Kind>> };
}[FormKind];
export type FilledForm = {
  [Kind in FormKind]: { kind: Kind; values: z.output<SchemaOf<Kind>> };
}[FormKind];

export const formSignerSchema = z.object({
  name: requiredText(80),
  role: optionalText(80),
  drawing: z.custom<Drawing>(),
});
export type FormSigner = z.output<typeof formSignerSchema>;
export type FormSignature = Signature & FormSigner;

export type FrozenForm = FilledForm & {
  /** Null until it is signed. */
  number: string | null;
  seller: Seller;
  buyer: Buyer;
  siteAddress: Address;
  subject: string;
  quoteNumbers: string[];
  signatures: Record<'installer' | 'customer', FormSignature> | null;
};
export type FrozenFormOf<Kind extends FormKind> = Extract<FrozenForm, { kind: Kind }>;

export function acceptsWork(form: FilledForm): boolean {
  return form.kind === 'acceptance' && form.values.outcome !== 'refused';
}

function emptied(node: unknown, [key, ...rest]: readonly PropertyKey[]): unknown {
  if (key === undefined) return '';
  const parent = node as Record<PropertyKey, unknown>;
  return Object.assign(Array.isArray(node) ? [] : {}, parent, {
    [key]: emptied(parent[key], rest),
  });
}

/** A form as it stands: a field that cannot be read counts as empty. */
export function asItStands({ kind, typed }: TypedForm): FilledForm {
  const { data, error } = FORMS[kind].schema.safeParse(typed);
  if (!error) return { kind, values: data } as FilledForm;
  const mended = error.issues.reduce<unknown>((values, { path }) => emptied(values, path), typed);
  if (JSON.stringify(mended) === JSON.stringify(typed)) throw error;
  return asItStands({ kind, typed: mended } as TypedForm);
}
