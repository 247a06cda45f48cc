import { sql } from 'kysely';
import type { InstalledUnit } from '@/domain/installedUnit';
import { kitLines } from '@/domain/library';
import { getCompany } from '../company/company';
import { today, transact, type Context } from '../context';
import { getCustomer } from '../customers/customers';
import {
  listInvoices,
  listQuotes,
  type InvoiceSummary,
  type QuoteSummary,
} from '../documents/documentLists';
import { listForms, type FormSummary } from '../forms/formLists';
import { found } from '../found';
import { listKits } from '../library/kits';
import { getProjectFile, type ProjectFile } from '../projects/projectFile';
import { createProject, getProject } from '../projects/projects';
import { addToQuote } from '../quotes/addToQuote';
import { createQuote } from '../quotes/quotes';
import { findUnit } from '../units/units';

export interface Repair extends ProjectFile {
  unit: InstalledUnit | null;
  diagnosis: string | null;
  /** The latest that the customer has not refused. */
  quote: QuoteSummary | null;
  invoice: InvoiceSummary | null;
  sheets: FormSummary[];
}

/** The call on the same unit in which nothing is signed yet. */
async function findBegun(
  ctx: Context,
  customerId: string,
  unitId: string | null,
): Promise<string | undefined> {
  const signed = ctx.db
    .selectFrom('forms')
    .select('projectId')
    .where('customerId', '=', customerId)
    .where('number', 'is not', null)
    .where('projectId', 'is not', null);
  const begun = await ctx.db
    .selectFrom('repairs')
    .innerJoin('projects', 'id', 'projectId')
    .select('id')
    .where('customerId', '=', customerId)
    .where(sql<boolean>`unitId is ${unitId}`)
    .where('status', 'in', ['survey', 'quoted'])
    .where('id', 'not in', signed)
    .executeTakeFirst();
  return begun?.id;
}

/** A repair call is a project of its own, at the unit's site. Returns its id, or that of the call already begun. */
export function startRepair(
  ctx: Context,
  customerId: string,
  unitId: string | null,
): Promise<string> {
  return transact(ctx, async (tx) => {
    const begun = await findBegun(tx, customerId, unitId);
    if (begun) return begun;
    const unit = unitId ? found(await findUnit(tx, unitId)) : null;
    const siteAddress = unit?.projectId
      ? (await getProject(tx, unit.projectId)).siteAddress
      : (await getCustomer(tx, customerId)).billingAddress;
    const title = `Dépannage ${unit?.equipment.split(' + ')[0] ?? ''}`.trim().slice(0, 200);
    const projectId = await createProject(tx, customerId, {
      title,
      siteAddress,
      outdoorTempC: null,
    });
    await tx.db.insertInto('repairs').values({ projectId, unitId }).execute();
    return projectId;
  });
}

export async function getRepair(ctx: Context, projectId: string): Promise<Repair> {
  const { unitId, diagnosis } = found(
    await ctx.db
      .selectFrom('repairs')
      .selectAll()
      .where('projectId', '=', projectId)
      .executeTakeFirst(),
  );
  return {
    ...(await getProjectFile(ctx, projectId)),
    diagnosis,
    unit: (unitId && (await findUnit(ctx, unitId))) || null,
    quote:
      (await listQuotes(ctx, { projectId })).find(({ status }) => status !== 'refused') ?? null,
    invoice:
      (await listInvoices(ctx, { projectId })).find(
        ({ status }) => status === 'issued' || status === 'paid',
      ) ?? null,
    sheets: (await listForms(ctx, 'projectId', projectId)).filter(
      ({ kind }) => kind === 'intervention',
    ),
  };
}

export interface RepairTerms {
  kitId: string | null;
  urgent: boolean;
  oldDwelling: boolean;
}

/** A quote for today, with no deposit, filled from a kit. Returns its id. */
export function quoteRepair(
  ctx: Context,
  projectId: string,
  { kitId, urgent, oldDwelling }: RepairTerms,
): Promise<string> {
  return transact(ctx, async (tx) => {
    const id = await createQuote(tx, projectId, {
      completionDate: today(tx),
      deposit: null,
      job: oldDwelling ? 'repair' : 'recent',
      ...(urgent && { place: 'urgent' }),
    });
    const kit = (await listKits(tx)).find((each) => each.id === kitId);
    if (kit)
      await addToQuote(
        tx,
        projectId,
        kit.id,
        kitLines([{ kit, count: '1' }], (await getCompany(tx)).markupPct),
      );
    return id;
  });
}
