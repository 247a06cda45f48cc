import { ACTIVE_STATUSES, type Project } from '@/domain/project';
import type { Context } from '../context';
import { fromJson, matchesSearch } from '../db/columns';

export interface ProjectSummary extends Pick<Project, 'id' | 'title' | 'status' | 'siteAddress'> {
  customerName: string;
}

interface Filter {
  search?: string;
  activeOnly?: boolean;
  customerId?: string;
  limit?: number;
}

/** The most recently worked on first. */
export async function listProjects(
  ctx: Context,
  { search = '', activeOnly, customerId, limit = -1 }: Filter,
): Promise<ProjectSummary[]> {
  let query = ctx.db
    .selectFrom('projects')
    .innerJoin('customers', 'customers.id', 'customerId')
    .select(['projects.id', 'title', 'status', 'siteAddress', 'name as customerName'])
    .where(matchesSearch(['projects.searchText', 'customers.searchText'], search));
  if (activeOnly) query = query.where('status', 'in', ACTIVE_STATUSES);
  if (customerId) query = query.where('customerId', '=', customerId);
  const rows = await query.orderBy('projects.updatedAt', 'desc').limit(limit).execute();
  return rows.map((row) => ({ ...row, siteAddress: fromJson(row.siteAddress) }));
}
