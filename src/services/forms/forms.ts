import { sql } from 'kysely';
import type { IsoDate } from '@/domain/dates';
import type { AnnexKind, FormKind, FrozenForm, TypedForm } from '@/domain/forms/form';
import type { Nature } from '@/domain/forms/intervention';
import { Refusal } from '@/domain/refusal';
import { now, transact, type Context } from '../context';
import { fromJson, toJson } from '../db/columns';
import type { Tables } from '../db/schema';
import { found } from '../found';
import { getProject } from '../projects/projects';
import { listCircuits } from '../units/circuits';
import { findUnit } from '../units/units';
import { prefill } from './prefill';

const text = {
  signed: {
    en: 'This form is signed, so it can no longer change.',
    fr: 'Ce document est signé : il n’est plus modifiable.',
  },
};

export type FormLinks = Pick<Tables['forms'], 'customerId' | 'projectId' | 'unitId' | 'parentId'>;

export interface StoredForm extends FormLinks {
  id: string;
  form: TypedForm;
  signed: { document: FrozenForm; pdfSha256: string } | null;
}

/** A form in a list. One with no id has not been opened yet, and prints prefilled. */
export interface FormSummary {
  id: string | null;
  kind: FormKind;
  unitId: string | null;
  equipment: string | null;
  number: string | null;
  date: IsoDate | null;
}

export async function getForm(ctx: Context, id: string): Promise<StoredForm> {
  const { customerId, projectId, unitId, parentId, content, snapshot, pdfSha256 } = found(
    await ctx.db.selectFrom('forms').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  const signed =
    snapshot && pdfSha256 ? { document: fromJson<FrozenForm>(snapshot), pdfSha256 } : null;
  return { id, customerId, projectId, unitId, parentId, form: fromJson(content), signed };
}

export async function getOpenForm(ctx: Context, id: string): Promise<StoredForm> {
  const stored = await getForm(ctx, id);
  if (stored.signed) throw new Refusal(text.signed);
  return stored;
}

export function listForms(
  ctx: Context,
  owner: 'projectId' | 'unitId' | 'parentId',
  id: string,
): Promise<FormSummary[]> {
  return ctx.db
    .selectFrom('forms')
    .select([
      'id',
      'kind',
      'unitId',
      'number',
      'date',
      sql<string | null>`content ->> '$.typed.equipment'`.as('equipment'),
    ])
    .where(owner, '=', id)
    .orderBy(sql`rowid`)
    .execute();
}

/** A project's forms of these kinds, with one to come for each circuit that has none. */
export async function listAnnexes(
  ctx: Context,
  projectId: string,
  quoteId: string | null,
  kinds: readonly AnnexKind[],
): Promise<FormSummary[]> {
  if (kinds.length === 0) return [];
  const stored = await listForms(ctx, 'projectId', projectId);
  const circuits = await listCircuits(ctx, projectId, quoteId);
  return kinds.flatMap((kind) => {
    const own = stored.filter((form) => form.kind === kind);
    const blank: FormSummary = {
      id: null,
      kind,
      unitId: null,
      equipment: null,
      number: null,
      date: null,
    };
    const lacking = (kind === 'acceptance' ? [] : circuits)
      .filter(({ id }) => !own.some(({ unitId }) => unitId === id))
      .map(({ id, equipment }) => ({ ...blank, unitId: id, equipment }));
    return own.length + lacking.length > 0 ? [...own, ...lacking] : [blank];
  });
}

export interface NewForm {
  kind: AnnexKind;
  projectId: string | null;
  unitId: string | null;
  quoteId?: string | null;
}

/** What a form would start as. It belongs to a project, to an installed unit, or to both. */
export async function planForm(
  ctx: Context,
  { kind, projectId, unitId, quoteId = null }: NewForm,
): Promise<FormLinks & { form: TypedForm }> {
  const repair = await ctx.db
    .selectFrom('repairs')
    .select('unitId')
    .where('projectId', '=', projectId)
    .executeTakeFirst();
  const id = kind === 'acceptance' ? null : (unitId ?? repair?.unitId ?? ctx.hashing.uuid());
  const installed = id ? await findUnit(ctx, id) : undefined;
  const planned = projectId
    ? (await listCircuits(ctx, projectId, quoteId)).find((circuit) => circuit.id === id)
    : undefined;
  const natures: Nature[] = repair
    ? ['maintenance']
    : planned
      ? ['assembly', 'commissioning']
      : installed?.nextCheckOn
        ? ['periodicCheck']
        : [];
  return {
    customerId: projectId
      ? (await getProject(ctx, projectId)).customerId
      : found(installed).customerId,
    projectId,
    unitId: id,
    parentId: null,
    form: await prefill(ctx, kind, installed ?? planned, natures),
  };
}

export async function insertForm(
  ctx: Context,
  { form, ...links }: FormLinks & { form: TypedForm },
): Promise<string> {
  const id = ctx.hashing.uuid();
  await ctx.db
    .insertInto('forms')
    .values({ ...links, id, kind: form.kind, createdAt: now(ctx), content: toJson(form) })
    .execute();
  return id;
}

/** No licence is needed: a form records work that was done. */
export function createForm(ctx: Context, start: NewForm): Promise<string> {
  return transact(ctx, async (tx) => insertForm(tx, await planForm(tx, start)));
}

export function saveForm(ctx: Context, id: string, form: TypedForm): Promise<void> {
  return transact(ctx, async (tx) => {
    await getOpenForm(tx, id);
    await tx.db
      .updateTable('forms')
      .set({ content: toJson(form) })
      .where('id', '=', id)
      .execute();
  });
}

export function deleteForm(ctx: Context, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    await getOpenForm(tx, id);
    await tx.db.deleteFrom('forms').where('id', '=', id).execute();
  });
}
