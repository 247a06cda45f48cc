import { listEntries, type DiagnosticEntry, type Diagnostics } from '@/domain/diagnostics';
import type { Message } from '@/i18n/message';
import { transact, type Context } from '../context';
import { found } from '../found';
import { recordEvent } from '../projects/projects';
import { getRelease } from './release';

export async function getEntries(ctx: Context): Promise<DiagnosticEntry[]> {
  const { manifest, read } = await getRelease(ctx);
  return listEntries((await read(manifest.diagnostics.path)) as Diagnostics);
}

export async function getEntry(ctx: Context, id: string): Promise<DiagnosticEntry> {
  return found((await getEntries(ctx)).find((entry) => entry.id === id));
}

/** Writes the fault and the checks that were made into a project's history. */
export function saveChecklist(
  ctx: Context,
  projectId: string,
  { fault, title }: DiagnosticEntry,
  done: readonly string[],
): Promise<void> {
  const diagnosis = fault ? `${fault.brand} ${fault.code}, ${title}` : title;
  const report = [diagnosis, ...done.map((check) => `• ${check}`)].join('\n');
  const event: Message = { en: `Troubleshooting: ${report}`, fr: `Dépannage : ${report}` };
  return transact(ctx, async (tx) => {
    await tx.db
      .updateTable('repairs')
      .set({ diagnosis })
      .where('projectId', '=', projectId)
      .execute();
    await recordEvent(tx, projectId, event);
  });
}
