import type { IsoInstant } from '@/domain/dates';
import { Refusal } from '@/domain/refusal';
import type { Message } from '@/i18n/message';
import { now, type Context } from '../context';
import { readSlots, SLOTS, type Slot } from '../db/slots';
import { found } from '../found';
import { listJumps, recordJump, type InvoiceRank } from '../numberJumps';
import { openContext } from '../openContext';
import type { PickedFile } from '../ports';
import { countIssued, getContents, lastBackup, type Contents } from './contents';
import { loadBackup } from './loadBackup';
import { switchSlot, wipeSlot } from './slotWork';

const text = {
  lacks: (number: string): Message => ({
    en: `This backup lacks invoice ${number}, which is on this device and must be kept. Nothing was changed.`,
    fr: `Cette sauvegarde ne contient pas la facture ${number}, présente sur cet appareil et à conserver. Rien n’a été modifié.`,
  }),
  tooLate: {
    en: 'A document or a payment has been recorded since the restore, so it can no longer be undone.',
    fr: 'Un document ou un paiement a été enregistré depuis la restauration : elle ne peut plus être annulée.',
  },
};

/** A backup that is checked and built beside the data in use. */
export interface StagedRestore {
  slot: Slot;
  createdAt: IsoInstant;
  present: Contents;
  incoming: Contents;
  lastInvoice: string | null;
}

async function requireEveryInvoice(present: Context, next: Context): Promise<void> {
  const kept = new Set(
    (await next.db.selectFrom('invoices').select('id').execute()).map(({ id }) => id),
  );
  const lost = (await present.db.selectFrom('invoices').select(['id', 'number']).execute()).find(
    ({ id }) => !kept.has(id),
  );
  if (lost) throw new Refusal(text.lacks(lost.number));
}

async function countKept(ctx: Context): Promise<number> {
  return (await countIssued(ctx)) + (await getContents(ctx)).payments;
}

export async function discardRestore(ctx: Context, slot: Slot): Promise<void> {
  // What cannot be wiped now is wiped before the next restore.
  if (slot !== ctx.storage.slot) await wipeSlot(ctx, slot).catch(() => undefined);
}

export async function stageRestore(
  ctx: Context,
  file: PickedFile,
  onProgress: (share: number) => void,
): Promise<StagedRestore> {
  const { current, replaced } = await readSlots(ctx);
  const slot = found(SLOTS.find((each) => each !== current && each !== replaced?.slot));
  await wipeSlot(ctx, slot);
  try {
    const createdAt = await loadBackup(ctx, slot, file, onProgress);
    const next = await openContext(ctx, slot);
    try {
      await requireEveryInvoice(ctx, next);
      const last = await next.db
        .selectFrom('invoices')
        .select('number')
        .orderBy('number', 'desc')
        .limit(1)
        .executeTakeFirst();
      return {
        slot,
        createdAt,
        present: await getContents(ctx),
        incoming: await getContents(next),
        lastInvoice: last?.number ?? null,
      };
    } finally {
      await next.db.destroy();
    }
  } catch (error) {
    await discardRestore(ctx, slot);
    throw error;
  }
}

/** `lastIssued` is the last invoice that another device issued after the backup, if there is one. */
export async function applyRestore(
  ctx: Context,
  { slot, createdAt }: StagedRestore,
  lastIssued: InvoiceRank | null,
): Promise<void> {
  const older = (await readSlots(ctx)).replaced;
  await switchSlot(ctx, slot, async (present, next) => {
    await requireEveryInvoice(present, next);
    for (const { year, last } of await listJumps(present))
      await recordJump(next, { year, rank: last });
    if (lastIssued) await recordJump(next, lastIssued);
    await lastBackup.set(next, { at: createdAt, issued: await countIssued(next) });
    return { slot: present.storage.slot, at: now(ctx), kept: await countKept(next) };
  });
  if (older) await discardRestore(ctx, older.slot);
}

/** When the restore that can be undone was made. */
export async function getUndoableRestore(ctx: Context): Promise<IsoInstant | null> {
  const { replaced } = await readSlots(ctx);
  return replaced && replaced.kept === (await countKept(ctx)) ? replaced.at : null;
}

export async function undoRestore(ctx: Context): Promise<void> {
  const { current, replaced } = await readSlots(ctx);
  const { slot, kept } = found(replaced ?? undefined);
  await switchSlot(ctx, slot, async (present) => {
    if ((await countKept(present)) !== kept) throw new Refusal(text.tooLate);
    return null;
  });
  await discardRestore(ctx, current);
}
