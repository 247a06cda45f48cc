import { fromByteArray } from 'base64-js';
import { Refusal } from '@/domain/refusal';
import { getBlob, putBlob } from '../blobs';
import type { Context } from '../context';

const MAX_PX = 600;

const text = {
  denied: {
    en: 'The app may not use the camera. Pick the logo from your photos instead.',
    fr: 'L’accès à l’appareil photo est refusé. Choisissez le logo dans vos photos.',
  },
  unreadable: {
    en: 'This picture cannot be read. Use a JPEG or a PNG.',
    fr: 'Cette image est illisible. Utilisez un fichier JPEG ou PNG.',
  },
};

/** Stores the picture that the user picks, and returns its hash. Null if they cancel. */
export async function pickLogo(ctx: Context, source: 'camera' | 'library'): Promise<string | null> {
  const picked = await ctx.images.pick(source);
  if (picked === 'denied') throw new Refusal(text.denied);
  if (!picked[0]) return null;
  return putBlob(
    ctx,
    await ctx.images
      .toJpeg(picked[0], MAX_PX)
      .catch(() => Promise.reject(new Refusal(text.unreadable))),
  );
}

export async function getLogoUri(ctx: Context, sha256: string | null): Promise<string | null> {
  return sha256 && `data:image/jpeg;base64,${fromByteArray(await getBlob(ctx, sha256))}`;
}
