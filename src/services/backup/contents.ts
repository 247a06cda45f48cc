import type { IsoInstant } from '@/domain/dates';
import { getCompany } from '../company/company';
import type { Context } from '../context';
import { defineSetting } from '../settings';

export const COUNTED = [
  'customers',
  'projects',
  'quotes',
  'invoices',
  'payments',
  'forms',
  'media',
] as const;

export interface Contents extends Record<(typeof COUNTED)[number], number> {
  company: string;
}

export async function getContents(ctx: Context): Promise<Contents> {
  const contents = { company: (await getCompany(ctx)).name } as Contents;
  for (const table of COUNTED)
    contents[table] = (
      await ctx.db
        .selectFrom(table)
        .select((row) => row.fn.countAll<number>().as('count'))
        .executeTakeFirstOrThrow()
    ).count;
  return contents;
}

/** Invoices, credit notes and signed forms. None is ever deleted, so this only grows. */
export async function countIssued(ctx: Context): Promise<number> {
  const { invoices, forms } = await ctx.db
    .selectNoFrom((row) => [
      row.selectFrom('invoices').select(row.fn.countAll<number>().as('count')).as('invoices'),
      row
        .selectFrom('forms')
        .select(row.fn.countAll<number>().as('count'))
        .where('number', 'is not', null)
        .as('forms'),
    ])
    .executeTakeFirstOrThrow();
  return (invoices ?? 0) + (forms ?? 0);
}

export const lastBackup = defineSetting<{ at: IsoInstant | null; issued: number }>('lastBackup', {
  at: null,
  issued: 0,
});

export async function countNotBackedUp(ctx: Context): Promise<number> {
  return (await countIssued(ctx)) - (await lastBackup.get(ctx)).issued;
}
