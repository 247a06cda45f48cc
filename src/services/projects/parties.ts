import type { Parties } from '@/domain/freeze';
import { getCompany } from '../company/company';
import type { Context } from '../context';
import { getCustomer } from '../customers/customers';
import { getProject } from './projects';

/** A project with the two parties to its documents. */
export async function getParties(ctx: Context, projectId: string): Promise<Parties> {
  const project = await getProject(ctx, projectId);
  return {
    project,
    customer: await getCustomer(ctx, project.customerId),
    company: await getCompany(ctx),
  };
}
