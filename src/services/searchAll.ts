import { searchWords } from '@/domain/search';
import type { Context } from './context';
import { listCustomers, type CustomerSummary } from './customers/customers';
import { findHolders } from './db/search';
import { listInvoices, listQuotes, type DocumentSummary } from './documents/documentLists';
import { findForms, type FoundForm } from './forms/formLists';
import { listProjects, type ProjectSummary } from './projects/projectList';

export interface Findings {
  customers: CustomerSummary[];
  projects: ProjectSummary[];
  quotes: DocumentSummary[];
  invoices: DocumentSummary[];
  forms: FoundForm[];
}

/** Up to `limit` of each kind, or null while there is no word to look for. */
export async function searchAll(
  ctx: Context,
  search: string,
  limit: number,
): Promise<Findings | null> {
  if (searchWords(search).length === 0) return null;
  const filter = { search, limit, holders: await findHolders(ctx.db, search) };
  return {
    customers: await listCustomers(ctx, search, limit),
    projects: await listProjects(ctx, filter),
    quotes: await listQuotes(ctx, filter),
    invoices: await listInvoices(ctx, filter),
    forms: await findForms(ctx, filter),
  };
}
