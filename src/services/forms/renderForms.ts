import type { Photos } from '@/documents/forms/formPages';
import type { FrozenForm } from '@/domain/forms/form';
import type { Context } from '../context';
import { readMedia } from '../media/mediaFiles';
import type { Bytes } from '../ports';
import { getBlank } from './officialBlank';

async function readPhotos(ctx: Context, forms: readonly FrozenForm[]): Promise<Photos> {
  const ids = forms.flatMap((form) =>
    form.kind === 'acceptance' ? form.values.reservations.flatMap(({ photoIds }) => photoIds) : [],
  );
  const photos = new Map<string, Uint8Array>();
  if (ids.length === 0) return photos;
  for (const { id } of await ctx.db
    .selectFrom('media')
    .select('id')
    .where('id', 'in', ids)
    .execute())
    photos.set(id, await readMedia(ctx, id, 'small'));
  return photos;
}

/**
 * A PDF that holds these forms. `draw` lays out those that the app draws, or gives null if that leaves
 * nothing. With the official blank at hand, intervention sheets follow on it instead.
 */
export async function renderWithForms(
  ctx: Context,
  forms: readonly FrozenForm[],
  draw: (drawn: readonly FrozenForm[], photos: Photos) => Promise<Bytes> | null,
): Promise<Bytes> {
  const sheets = forms.filter((form) => form.kind === 'intervention');
  const blank = sheets.length > 0 ? await getBlank(ctx) : null;
  const pdf = await draw(
    blank ? forms.filter(({ kind }) => kind !== 'intervention') : forms,
    await readPhotos(ctx, forms),
  );
  if (blank)
    return (await import('@/documents/pdfs')).addOfficialSheets(pdf, blank, sheets, ctx.fonts.load);
  if (!pdf) throw new Error('There is nothing to render');
  return pdf;
}

export async function renderFormPdf(ctx: Context, form: FrozenForm): Promise<Bytes> {
  const { renderForm } = await import('@/documents/pdfs');
  return renderWithForms(ctx, [form], ([drawn], photos) =>
    drawn ? renderForm(drawn, photos, ctx.fonts.load) : null,
  );
}
