import type { Address } from './address';
import type { IsoInstant } from './dates';
import type { QuoteStatus } from './quote';

export type ProjectStatus = 'survey' | 'quoted' | 'won' | 'installed' | 'closed' | 'lost';

export interface ProjectDetails {
  title: string;
  siteAddress: Address;
  outdoorTempC: number;
}

export interface Project extends ProjectDetails {
  id: string;
  customerId: string;
  status: ProjectStatus;
  installedAt: IsoInstant | null;
  closedAt: IsoInstant | null;
  createdAt: IsoInstant;
  updatedAt: IsoInstant;
}

export function isActive(status: ProjectStatus): boolean {
  return status !== 'closed' && status !== 'lost';
}

export function projectStatus(
  project: Pick<Project, 'installedAt' | 'closedAt'>,
  quotes: readonly { status: QuoteStatus; withdrawnAt: IsoInstant | null }[],
): ProjectStatus {
  if (project.closedAt) return 'closed';
  if (project.installedAt) return 'installed';
  const standing = quotes.filter((quote) => !quote.withdrawnAt).map((quote) => quote.status);
  if (standing.includes('signed')) return 'won';
  if (standing.includes('sent')) return 'quoted';
  return quotes.length === 0 || standing.includes('draft') ? 'survey' : 'lost';
}
