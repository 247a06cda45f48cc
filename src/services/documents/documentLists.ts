import type { IsoDate, IsoInstant } from '@/domain/dates';
import type { InvoiceKind } from '@/domain/frozenDocument';
import type { Cents } from '@/domain/money';
import { isExpired, type QuoteStatus } from '@/domain/quote';
import { today, type Context } from '../context';
import { matchesSearch } from '../db/columns';
import { invoiceStatus, type InvoiceStatus } from '../invoices/balances';

interface Summary {
  id: string;
  number: string;
  customerName: string;
  issueDate: IsoDate;
  totalTtc: Cents;
}

export interface QuoteSummary extends Summary {
  kind: 'quote';
  status: QuoteStatus;
  expired: boolean;
  withdrawnAt: IsoInstant | null;
}

export interface InvoiceSummary extends Summary {
  kind: InvoiceKind;
  status: InvoiceStatus;
  overdue: boolean;
}

export type DocumentSummary = QuoteSummary | InvoiceSummary;

interface Filter<Status> {
  status?: Status | null;
  projectId?: string;
  search?: string;
  limit?: number;
}

const SEARCHED = ['number', 'customers.searchText'];

/** Newest first. */
export async function listQuotes(
  ctx: Context,
  {
    status,
    projectId,
    sentBefore,
    search = '',
    limit = -1,
  }: Filter<QuoteStatus> & { sentBefore?: IsoDate },
): Promise<QuoteSummary[]> {
  let query = ctx.db
    .selectFrom('quotes')
    .innerJoin('projects', 'projects.id', 'projectId')
    .innerJoin('customers', 'customers.id', 'customerId')
    .select([
      'quotes.id',
      'number',
      'quotes.status',
      'issueDate',
      'validUntil',
      'withdrawnAt',
      'totalTtc',
      'name as customerName',
    ])
    .where(matchesSearch(SEARCHED, search));
  if (sentBefore) query = query.where('sentAt', '<', sentBefore);
  if (status) query = query.where('quotes.status', '=', status);
  if (projectId) query = query.where('projectId', '=', projectId);
  const rows = await query.orderBy('number', 'desc').limit(limit).execute();
  const date = today(ctx);
  return rows.map(({ validUntil, ...row }) => ({
    ...row,
    kind: 'quote',
    expired: isExpired(row.status, validUntil, date),
  }));
}

/** Invoices and credit notes, newest first. */
export async function listInvoices(
  ctx: Context,
  {
    status,
    projectId,
    quoteId,
    dueBefore,
    search = '',
    limit = -1,
  }: Filter<InvoiceStatus> & { quoteId?: string; dueBefore?: IsoDate },
): Promise<InvoiceSummary[]> {
  let query = ctx.db
    .selectFrom('invoices')
    .innerJoin('customers', 'customers.id', 'customerId')
    .select([
      'invoices.id',
      'number',
      'kind',
      'issueDate',
      'dueDate',
      'totalTtc',
      'buyerName as customerName',
      invoiceStatus.as('status'),
    ])
    .where(matchesSearch(SEARCHED, search));
  if (status) query = query.where(invoiceStatus, '=', status);
  if (projectId) query = query.where('projectId', '=', projectId);
  if (dueBefore) query = query.where('dueDate', '<', dueBefore);
  if (quoteId) query = query.where('quoteId', '=', quoteId);
  const rows = await query.orderBy('number', 'desc').limit(limit).execute();
  const date = today(ctx);
  return rows.map(({ dueDate, ...row }) => ({
    ...row,
    overdue: row.status === 'issued' && dueDate < date,
  }));
}

export async function listProjectDocuments(
  ctx: Context,
  projectId: string,
): Promise<DocumentSummary[]> {
  return [...(await listQuotes(ctx, { projectId })), ...(await listInvoices(ctx, { projectId }))];
}

export async function countQuotes(ctx: Context): Promise<Partial<Record<QuoteStatus, number>>> {
  const rows = await ctx.db
    .selectFrom('quotes')
    .select((row) => ['status', row.fn.countAll<number>().as('count')])
    .groupBy('status')
    .execute();
  return Object.fromEntries(rows.map(({ status, count }) => [status, count]));
}
