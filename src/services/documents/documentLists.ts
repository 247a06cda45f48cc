import type { IsoDate, IsoInstant } from '@/domain/dates';
import type { InvoiceKind } from '@/domain/frozenDocument';
import type { Cents } from '@/domain/money';
import { isExpired, type QuoteStatus } from '@/domain/quote';
import { today, type Context } from '../context';
import { inCustomer, inNumber, matchesSearch, type Holders } from '../db/search';
import type { InvoiceStatus } from '../invoices/balances';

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
  holders?: Holders;
  limit?: number;
}

/** Newest first. */
export async function listQuotes(
  ctx: Context,
  {
    status,
    projectId,
    sentBefore,
    search = '',
    holders,
    limit = -1,
  }: Filter<QuoteStatus> & { sentBefore?: IsoDate },
): Promise<QuoteSummary[]> {
  let page = ctx.db
    .selectFrom('quotes')
    .select('number')
    .where(matchesSearch(search, inNumber, await inCustomer(ctx.db, search, 'projectId', holders)));
  if (sentBefore) page = page.where('sentAt', '<', sentBefore);
  if (status) page = page.where('status', '=', status);
  if (projectId) page = page.where('projectId', '=', projectId);
  const rows = await ctx.db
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
    .where('number', 'in', page.orderBy('number', 'desc').limit(limit))
    .orderBy('number', 'desc')
    .execute();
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
    holders,
    limit = -1,
  }: Filter<InvoiceStatus> & { quoteId?: string; dueBefore?: IsoDate },
): Promise<InvoiceSummary[]> {
  const ids = ctx.db.selectFrom('invoices').select('id');
  let page = ctx.db
    .selectFrom('invoiceStates')
    .select('number')
    .where(
      matchesSearch(search, inNumber, await inCustomer(ctx.db, search, 'customerId', holders)),
    );
  if (status) page = page.where('status', '=', status);
  if (dueBefore) page = page.where('dueDate', '<', dueBefore);
  if (projectId) page = page.where('invoiceId', 'in', ids.where('projectId', '=', projectId));
  if (quoteId) page = page.where('invoiceId', 'in', ids.where('quoteId', '=', quoteId));
  const rows = await ctx.db
    .selectFrom('invoices')
    .innerJoin('invoiceStates', 'invoiceId', 'id')
    .select([
      'id',
      'invoices.number',
      'kind',
      'issueDate',
      'invoices.dueDate',
      'totalTtc',
      'buyerName as customerName',
      'status',
    ])
    .where('invoices.number', 'in', page.orderBy('number', 'desc').limit(limit))
    .orderBy('invoices.number', 'desc')
    .execute();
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
