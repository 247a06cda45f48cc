import { addressOnOneLine } from '@/domain/address';
import { EXAMPLE_ID } from '@/domain/example';
import {
  ACTIVE_STATUSES,
  isActive,
  projectStatus,
  type Project,
  type ProjectDetails,
} from '@/domain/project';
import { fold } from '@/domain/search';
import type { Message } from '@/i18n/message';
import { now, transact, type Context } from '../context';
import { fromJson, toJson } from '../db/columns';
import type { Tables } from '../db/schema';
import { found } from '../found';
import { requireLicence } from '../licence/licence';

const text = {
  created: { en: 'Project created', fr: 'Chantier créé' },
};

async function requireRoomForProject(ctx: Context, id: string): Promise<void> {
  if (id === EXAMPLE_ID) return;
  const { active } = await ctx.db
    .selectFrom('projects')
    .select((row) => row.fn.countAll<number>().as('active'))
    .where('status', 'in', ACTIVE_STATUSES)
    .where('id', '!=', EXAMPLE_ID)
    .executeTakeFirstOrThrow();
  await requireLicence(ctx, { need: 'activeProjects', count: active + 1 });
}

function toColumns(
  details: ProjectDetails,
): Pick<Tables['projects'], keyof ProjectDetails | 'searchText'> {
  const { title, siteAddress } = details;
  return {
    ...details,
    siteAddress: toJson(siteAddress),
    searchText: fold(`${title} ${addressOnOneLine(siteAddress)}`),
  };
}

export async function updateProject(
  ctx: Context,
  id: string,
  details: ProjectDetails,
): Promise<void> {
  await ctx.db
    .updateTable('projects')
    .set({ ...toColumns(details), updatedAt: now(ctx) })
    .where('id', '=', id)
    .execute();
}

export async function getProject(ctx: Context, id: string): Promise<Project> {
  const { searchText, siteAddress, ...row } = found(
    await ctx.db.selectFrom('projects').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  return { ...row, siteAddress: fromJson(siteAddress) };
}

export function createProject(
  ctx: Context,
  customerId: string,
  details: ProjectDetails,
  id = ctx.hashing.uuid(),
): Promise<string> {
  return transact(ctx, async (tx) => {
    await requireRoomForProject(tx, id);
    const at = now(tx);
    await tx.db
      .insertInto('projects')
      .values({
        ...toColumns(details),
        id,
        customerId,
        status: 'survey',
        createdAt: at,
        updatedAt: at,
      })
      .execute();
    await recordEvent(tx, id, text.created);
    return id;
  });
}

/**
 * Adds a line to the project's history and makes its status follow its quotes. Call it last in the
 * transaction that made the change.
 */
export async function recordEvent(tx: Context, projectId: string, event: Message): Promise<void> {
  const project = await getProject(tx, projectId);
  const quotes = await tx.db
    .selectFrom('quotes')
    .select(['status', 'withdrawnAt'])
    .where('projectId', '=', projectId)
    .execute();
  const status = projectStatus(project, quotes);
  if (isActive(status) && !isActive(project.status)) await requireRoomForProject(tx, projectId);
  const at = now(tx);
  await tx.db
    .updateTable('projects')
    .set({ status, updatedAt: at })
    .where('id', '=', projectId)
    .execute();
  await tx.db
    .insertInto('history')
    .values({ id: tx.hashing.uuid(), projectId, at, text: toJson(event) })
    .execute();
}
