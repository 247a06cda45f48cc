import type { CustomerDetails } from '@/domain/customer';
import type { ProjectDetails } from '@/domain/project';
import { Refusal } from '@/domain/refusal';
import { now, today, transact, type Context } from '../context';
import { createCustomer } from '../customers/customers';
import { listMedia } from '../media/media';
import { removeMediaFiles } from '../media/mediaFiles';
import { installUnits } from '../units/units';
import { createProject, recordEvent } from './projects';

const text = {
  closed: { en: 'Project closed', fr: 'Chantier clôturé' },
  reopened: { en: 'Project reopened', fr: 'Chantier rouvert' },
  installed: { en: 'Equipment installed', fr: 'Matériel installé' },
  signed: {
    en: 'This project has a signed document or an invoice, which must be kept. Close the project instead.',
    fr: 'Ce chantier a un document signé ou une facture, à conserver. Clôturez plutôt le chantier.',
  },
};

/** Creates the project, and its customer unless an id is given. Returns the project's id. */
export function startJob(
  ctx: Context,
  customer: string | CustomerDetails,
  project: ProjectDetails,
): Promise<string> {
  return transact(ctx, async (tx) =>
    createProject(
      tx,
      typeof customer === 'string' ? customer : await createCustomer(tx, customer),
      project,
    ),
  );
}

export function moveProject(
  ctx: Context,
  id: string,
  move: 'closed' | 'reopened' | 'installed',
): Promise<void> {
  const change = {
    closed: { closedAt: now(ctx) },
    reopened: { closedAt: null },
    installed: { installedAt: now(ctx) },
  }[move];
  return transact(ctx, async (tx) => {
    await tx.db.updateTable('projects').set(change).where('id', '=', id).execute();
    if (move === 'installed') await installUnits(tx, id, today(tx));
    await recordEvent(tx, id, text[move]);
  });
}

export async function requireProjectDeletable(ctx: Context, id: string): Promise<void> {
  const signed = await ctx.db
    .selectFrom('quotes')
    .select('id')
    .where('projectId', '=', id)
    .where('status', '=', 'signed')
    .executeTakeFirst();
  const invoice = await ctx.db
    .selectFrom('invoices')
    .select('id')
    .where('projectId', '=', id)
    .executeTakeFirst();
  const form = await ctx.db
    .selectFrom('forms')
    .select('id')
    .where('projectId', '=', id)
    .where('number', 'is not', null)
    .executeTakeFirst();
  if (signed ?? invoice ?? form) throw new Refusal(text.signed);
}

export async function deleteProject(ctx: Context, id: string): Promise<void> {
  const media = await listMedia(ctx, 'projectId', id);
  await transact(ctx, async (tx) => {
    await requireProjectDeletable(tx, id);
    await tx.db.deleteFrom('projects').where('id', '=', id).execute();
  });
  await removeMediaFiles(ctx, media);
}
