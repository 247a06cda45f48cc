import { isOnboarded, type Company } from '@/domain/company';
import type { LicenceStatus } from '@/domain/licence';
import type { QuoteStatus } from '@/domain/quote';
import { getCompany, onboarding } from './company/company';
import type { Context } from './context';
import { countQuotes } from './documents/documentLists';
import { getLicenceStatus } from './licence/licence';
import { listProjects, type ProjectSummary } from './projects/projectList';

const RECENT_PROJECTS = 6;

export interface Home {
  company: Company;
  needsOnboarding: boolean;
  licence: LicenceStatus;
  quoteCounts: Partial<Record<QuoteStatus, number>>;
  projects: ProjectSummary[];
}

export async function getHome(ctx: Context): Promise<Home> {
  const company = await getCompany(ctx);
  return {
    company,
    needsOnboarding: !isOnboarded(company) && !(await onboarding.get(ctx)).postponed,
    licence: await getLicenceStatus(ctx),
    quoteCounts: await countQuotes(ctx),
    projects: await listProjects(ctx, { limit: RECENT_PROJECTS }),
  };
}
