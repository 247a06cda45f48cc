import { z } from 'zod';
import { optionalAddressSchema } from './address';
import { winterField } from './climate';
import type { IsoInstant } from './dates';
import { requiredText } from './fields';
import type { QuoteStatus } from './quote';

export type ProjectStatus = 'survey' | 'quoted' | 'won' | 'installed' | 'closed' | 'lost';

export const projectSchema = z.object({
  title: requiredText(),
  siteAddress: optionalAddressSchema,
  /** Null follows the postcode. */
  outdoorTempC: winterField,
});

export type ProjectDetails = z.output<typeof projectSchema>;

export interface Project extends ProjectDetails {
  id: string;
  customerId: string;
  status: ProjectStatus;
  installedAt: IsoInstant | null;
  closedAt: IsoInstant | null;
  createdAt: IsoInstant;
  updatedAt: IsoInstant;
}

export const ACTIVE_STATUSES: readonly ProjectStatus[] = ['survey', 'quoted', 'won', 'installed'];

export function isActive(status: ProjectStatus): boolean {
  return ACTIVE_STATUSES.includes(status);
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
