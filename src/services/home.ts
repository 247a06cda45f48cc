import { isOnboarded, type Company } from '@/domain/company';
import type { InstalledUnit } from '@/domain/installedUnit';
import type { LicenceStatus } from '@/domain/licence';
import type { QuoteStatus } from '@/domain/quote';
import { countNotBackedUp } from './backup/contents';
import { getCompany, onboarding } from './company/company';
import type { Context } from './context';
import { countQuotes, type DocumentSummary } from './documents/documentLists';
import { listToChase } from './documents/reminders';
import { getLicenceStatus } from './licence/licence';
import { listProjects, type ProjectSummary } from './projects/projectList';
import { listChecksDue } from './units/units';

const RECENT_PROJECTS = 6;
export const CHECKS_SHOWN = 3;

export interface Home {
  company: Company;
  needsOnboarding: boolean;
  licence: LicenceStatus;
  quoteCounts: Partial<Record<QuoteStatus, number>>;
  projects: ProjectSummary[];
  toChase: DocumentSummary[];
  notBackedUp: number;
  /** With one more than Home shows, if there are more. */
  checksDue: InstalledUnit[];
}

export async function getHome(ctx: Context): Promise<Home> {
  const company = await getCompany(ctx);
  return {
    company,
    needsOnboarding: !isOnboarded(company) && !(await onboarding.get(ctx)).postponed,
    licence: await getLicenceStatus(ctx),
    quoteCounts: await countQuotes(ctx),
    projects: await listProjects(ctx, { limit: RECENT_PROJECTS }),
    notBackedUp: await countNotBackedUp(ctx),
    toChase: await listToChase(ctx),
    checksDue: await listChecksDue(ctx, CHECKS_SHOWN + 1),
  };
}
