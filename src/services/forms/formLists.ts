import { sql } from 'kysely';
import type { IsoDate } from '@/domain/dates';
import type { AnnexKind, FormKind } from '@/domain/forms/form';
import type { Context } from '../context';
import { inCustomer, inNumber, matchesSearch, type Holders } from '../db/search';
import { listCircuits } from '../units/circuits';

/** A form in a list. One with no id has not been opened yet, and prints prefilled. */
export interface FormSummary {
  id: string | null;
  kind: FormKind;
  unitId: string | null;
  equipment: string | null;
  number: string | null;
  date: IsoDate | null;
}

export interface FoundForm extends FormSummary {
  id: string;
  customerName: string;
}

const SUMMARY = [
  'forms.id',
  'kind',
  'unitId',
  'number',
  'date',
  sql<string | null>`content ->> '$.typed.equipment'`.as('equipment'),
] as const;

export function listForms(
  ctx: Context,
  owner: 'projectId' | 'unitId' | 'parentId',
  id: string,
): Promise<FormSummary[]> {
  return ctx.db
    .selectFrom('forms')
    .select(SUMMARY)
    .where(owner, '=', id)
    .orderBy(sql`rowid`)
    .execute();
}

/** Those of every customer, newest first. */
export async function findForms(
  ctx: Context,
  {
    kind,
    search,
    holders,
    limit,
  }: { kind?: FormKind; search: string; holders?: Holders; limit: number },
): Promise<FoundForm[]> {
  let page = ctx.db
    .selectFrom('forms')
    .select(sql<number>`rowid`.as('rowid'))
    .where(
      matchesSearch(search, inNumber, await inCustomer(ctx.db, search, 'customerId', holders)),
    );
  if (kind) page = page.where('kind', '=', kind);
  return ctx.db
    .selectFrom('forms')
    .innerJoin('customers', 'customers.id', 'customerId')
    .select([...SUMMARY, 'name as customerName'])
    .where(sql<number>`forms.rowid`, 'in', page.orderBy('createdAt', 'desc').limit(limit))
    .orderBy('forms.createdAt', 'desc')
    .orderBy(sql`forms.rowid`, 'desc')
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
