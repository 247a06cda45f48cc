import type { Context } from '../context';
import type { Bytes } from '../ports';

export const MEDIA_SIZES = ['full', 'small'] as const;
export type MediaSize = (typeof MEDIA_SIZES)[number];

export function mediaFile(id: string, size: MediaSize): string {
  return `${id}.${size}.jpg`;
}

export function readMedia(ctx: Context, id: string, size: MediaSize): Promise<Bytes> {
  return ctx.files.read(ctx.storage.slot, mediaFile(id, size));
}

export function getMediaUri(ctx: Context, id: string, size: MediaSize): Promise<string> {
  return ctx.files.uri(ctx.storage.slot, mediaFile(id, size));
}

/** Call it once the rows are gone for good. A file that stays is only wasted space. */
export async function removeMediaFiles(
  ctx: Context,
  rows: readonly { id: string }[],
): Promise<void> {
  for (const { id } of rows)
    for (const size of MEDIA_SIZES)
      await ctx.files.remove(ctx.storage.slot, mediaFile(id, size)).catch(() => undefined);
}
