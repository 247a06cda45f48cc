import { sql } from 'kysely';
import type { AnnexKind, FrozenForm, TypedForm } from '@/domain/forms/form';
import type { Nature } from '@/domain/forms/intervention';
import { Refusal } from '@/domain/refusal';
import { now, transact, type Context } from '../context';
import { fromJson, toJson } from '../db/columns';
import type { Tables } from '../db/schema';
import { found } from '../found';
import { isRepair } from '../projects/projectFile';
import { getProject } from '../projects/projects';
import { listCircuits } from '../units/circuits';
import { findUnit } from '../units/units';
import { listForms } from './formLists';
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

export interface NewForm {
  kind: AnnexKind;
  projectId: string | null;
  /** Null is a unit that is not recorded yet. */
  unitId: string | null;
  quoteId?: string | null;
}

async function wasCommissioned(ctx: Context, unitId: string): Promise<boolean> {
  const forms = await listForms(ctx, 'unitId', unitId);
  return forms.some(({ kind, number }) => kind === 'intervention' && number !== null);
}

/** What a form would start as. It belongs to a project, to an installed unit, or to both. */
export async function planForm(
  ctx: Context,
  { kind, projectId, unitId, quoteId = null }: NewForm,
): Promise<FormLinks & { form: TypedForm }> {
  const id = kind === 'acceptance' ? null : (unitId ?? ctx.hashing.uuid());
  const installed = id ? await findUnit(ctx, id) : undefined;
  const planned = projectId
    ? (await listCircuits(ctx, projectId, quoteId)).find((circuit) => circuit.id === id)
    : undefined;
  const natures: Nature[] = (await isRepair(ctx, projectId))
    ? ['maintenance']
    : planned && !(await wasCommissioned(ctx, planned.id))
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

/** Goes back to the same form if one was begun. No licence is needed: a form records work that was done. */
export function startForm(ctx: Context, start: NewForm): Promise<string> {
  return transact(ctx, async (tx) => {
    const planned = await planForm(tx, start);
    const begun = await tx.db
      .selectFrom('forms')
      .select('id')
      .where('customerId', '=', planned.customerId)
      .where('kind', '=', start.kind)
      .where(sql<boolean>`projectId is ${planned.projectId} and unitId is ${planned.unitId}`)
      .where('number', 'is', null)
      .executeTakeFirst();
    return begun?.id ?? insertForm(tx, planned);
  });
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
