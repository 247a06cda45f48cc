import { toByteArray } from 'base64-js';
import type { BlankFile } from '@/domain/catalogueFormat';
import { Refusal } from '@/domain/refusal';
import type { Message } from '@/i18n/message';
import { getBlob, putBlob } from '../blobs';
import { getRelease } from '../catalogue/release';
import { transact, type Context } from '../context';
import { defineSetting } from '../settings';

const MAX_MB = 10;

const text = {
  notBlank: (name: string): Message => ({
    en: `“${name}” is not the blank Cerfa 15497*04. Download the fillable form from service-public.fr.`,
    fr: `« ${name} » n’est pas le Cerfa 15497*04 vierge. Téléchargez le formulaire à remplir sur service-public.fr.`,
  }),
};

export const pickedBlank = defineSetting<{ sha256: string | null }>('officialBlank', {
  sha256: null,
});

export async function getBlankSource(ctx: Context): Promise<'picked' | 'catalogue' | null> {
  if ((await pickedBlank.get(ctx)).sha256) return 'picked';
  return (await getRelease(ctx)).manifest.blank ? 'catalogue' : null;
}

/** The one that the installer picked, else the catalogue's, else none. */
export async function getBlank(ctx: Context): Promise<Uint8Array | null> {
  const { sha256 } = await pickedBlank.get(ctx);
  if (sha256) return getBlob(ctx, sha256);
  const { manifest, read } = await getRelease(ctx);
  return manifest.blank
    ? toByteArray(((await read(manifest.blank.path)) as BlankFile).pdfBase64)
    : null;
}

export async function pickBlank(ctx: Context): Promise<void> {
  const file = await ctx.filePicker.pick();
  if (!file) return;
  const bytes = file.size > MAX_MB * 1e6 ? null : await file.read();
  const { isOfficialBlank } = await import('@/documents/forms/officialSheet');
  if (!bytes || !(await isOfficialBlank(bytes))) throw new Refusal(text.notBlank(file.name));
  await transact(ctx, async (tx) => pickedBlank.set(tx, { sha256: await putBlob(tx, bytes) }));
}
