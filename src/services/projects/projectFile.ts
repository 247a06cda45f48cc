import { sql } from 'kysely';
import type { Customer } from '@/domain/customer';
import type { IsoInstant } from '@/domain/dates';
import { totalLossW } from '@/domain/heatLoss';
import { negate, sum, type Cents } from '@/domain/money';
import type { Project } from '@/domain/project';
import type { QuoteStatus } from '@/domain/quote';
import type { Message } from '@/i18n/message';
import type { Context } from '../context';
import { getCustomer } from '../customers/customers';
import { fromJson } from '../db/columns';
import { amountDue } from '../invoices/balances';
import { getStudy } from '../rooms/rooms';
import { getProject } from './projects';

export interface ProjectFile {
  project: Project;
  customer: Customer;
  isRepair: boolean;
}

export async function isRepair(ctx: Context, projectId: string | null): Promise<boolean> {
  return (
    (await ctx.db
      .selectFrom('repairs')
      .select('projectId')
      .where('projectId', '=', projectId)
      .executeTakeFirst()) !== undefined
  );
}

export async function getProjectFile(ctx: Context, id: string): Promise<ProjectFile> {
  const project = await getProject(ctx, id);
  return {
    project,
    customer: await getCustomer(ctx, project.customerId),
    isRepair: await isRepair(ctx, id),
  };
}

/** Amounts are with tax. */
export interface ProjectTotals {
  lossW: number;
  winterC: number | null;
  quoteCount: number;
  /** Drafts and sent quotes. */
  pending: Cents;
  signed: Cents;
  /** Net of credit notes. */
  invoiced: Cents;
  due: Cents;
}

export async function getProjectTotals(ctx: Context, id: string): Promise<ProjectTotals> {
  const quotes = await ctx.db
    .selectFrom('quotes')
    .select(['status', 'totalTtc'])
    .where('withdrawnAt', 'is', null)
    .where('projectId', '=', id)
    .execute();
  const invoices = await ctx.db
    .selectFrom('invoices')
    .select(['kind', 'totalTtc', amountDue.as('due')])
    .where('projectId', '=', id)
    .execute();
  const quoted = (...statuses: QuoteStatus[]): Cents =>
    sum(quotes.filter(({ status }) => statuses.includes(status)).map(({ totalTtc }) => totalTtc));
  const { rooms, winterC } = await getStudy(ctx, id);
  return {
    lossW: totalLossW(rooms),
    winterC,
    quoteCount: quotes.length,
    pending: quoted('draft', 'sent'),
    signed: quoted('signed'),
    invoiced: sum(
      invoices.map(({ kind, totalTtc }) => (kind === 'creditNote' ? negate(totalTtc) : totalTtc)),
    ),
    due: sum(invoices.map(({ due }) => due)),
  };
}

/** Newest first: a project's, or that of all a customer's projects. */
export async function listHistory(
  ctx: Context,
  owner: 'projectId' | 'customerId',
  id: string,
): Promise<{ id: string; at: IsoInstant; text: Message; title: string }[]> {
  const rows = await ctx.db
    .selectFrom('history')
    .innerJoin('projects', 'projects.id', 'projectId')
    .select(['history.id', 'at', 'text', 'title'])
    .where(owner, '=', id)
    .orderBy('at', 'desc')
    .orderBy(sql`history.rowid`, 'desc')
    .execute();
  return rows.map((row) => ({ ...row, text: fromJson(row.text) }));
}
