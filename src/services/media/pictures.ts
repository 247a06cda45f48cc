import { Refusal } from '@/domain/refusal';
import type { Context } from '../context';
import type { Jpeg, Picture, PictureSource } from '../ports';

const text = {
  denied: {
    en: 'The app may not use the camera. Pick from your photos instead, or allow it in the device’s settings.',
    fr: 'L’accès à l’appareil photo est refusé. Choisissez dans vos photos, ou autorisez-le dans les réglages de l’appareil.',
  },
  unreadable: {
    en: 'This picture cannot be read. Use a JPEG or a PNG.',
    fr: 'Cette image est illisible. Utilisez un fichier JPEG ou PNG.',
  },
};

export async function pickPictures(
  ctx: Context,
  source: PictureSource,
  many: boolean,
): Promise<Picture[]> {
  const picked = await ctx.images.pick(source, many);
  if (picked === 'denied') throw new Refusal(text.denied);
  return picked;
}

export function toJpeg(ctx: Context, picture: Picture, maxPx: number): Promise<Jpeg> {
  return ctx.images
    .toJpeg(picture, maxPx)
    .catch(() => Promise.reject(new Refusal(text.unreadable)));
}
