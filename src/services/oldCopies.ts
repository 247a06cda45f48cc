import type { Context } from './context';

/** An app that was handed a file may read it late, such as an upload that waits for Wi-Fi. */
const KEPT_DAYS = 3;

/** They hold whole backups, customers' PDFs, and photos with their location. One that stays goes next time. */
export async function removeOldCopies(ctx: Context): Promise<void> {
  const before = new Date(ctx.clock.now().getTime() - KEPT_DAYS * 86_400_000);
  await ctx.files.removeCopies(before).catch(() => undefined);
}
