import { jpegUri } from '@/domain/jpegUri';
import { getBlob, putBlob } from '../blobs';
import type { Context } from '../context';
import { pickPictures, toJpeg } from '../media/pictures';
import type { PictureSource } from '../ports';

const MAX_PX = 600;

/** Stores the picture that the user picks, and returns its hash. Null if they cancel. */
export async function pickLogo(ctx: Context, source: PictureSource): Promise<string | null> {
  const [picture] = await pickPictures(ctx, source, false);
  return picture ? putBlob(ctx, (await toJpeg(ctx, picture, MAX_PX)).bytes) : null;
}

export async function getLogoUri(ctx: Context, sha256: string | null): Promise<string | null> {
  return sha256 && jpegUri(await getBlob(ctx, sha256));
}
