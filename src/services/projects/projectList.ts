import { ACTIVE_STATUSES, type Project } from '@/domain/project';
import type { Context } from '../context';
import { fromJson } from '../db/columns';
import { inCustomer, inText, matchesSearch, type Holders } from '../db/search';

export interface ProjectSummary extends Pick<Project, 'id' | 'title' | 'status' | 'siteAddress'> {
  customerName: string;
}

interface Filter {
  search?: string;
  holders?: Holders;
  activeOnly?: boolean;
  customerId?: string;
  limit?: number;
}

/** The most recently worked on first. */
export async function listProjects(
  ctx: Context,
  { search = '', holders, activeOnly, customerId, limit = -1 }: Filter,
): Promise<ProjectSummary[]> {
  let page = ctx.db
    .selectFrom('projects')
    .select('id')
    .where(matchesSearch(search, inText, await inCustomer(ctx.db, search, 'customerId', holders)));
  if (activeOnly) page = page.where('status', 'in', ACTIVE_STATUSES);
  if (customerId) page = page.where('customerId', '=', customerId);
  const rows = await ctx.db
    .selectFrom('projects')
    .innerJoin('customers', 'customers.id', 'customerId')
    .select(['projects.id', 'title', 'status', 'siteAddress', 'name as customerName'])
    .where('projects.id', 'in', page.orderBy('updatedAt', 'desc').limit(limit))
    .orderBy('projects.updatedAt', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, siteAddress: fromJson(row.siteAddress) }));
}
