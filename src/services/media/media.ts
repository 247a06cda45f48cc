import { sql } from 'kysely';
import { Refusal } from '@/domain/refusal';
import type { Message } from '@/i18n/message';
import { now, type Context } from '../context';
import type { Tables } from '../db/schema';
import { found } from '../found';
import type { Picture, PictureSource } from '../ports';
import { mediaFile, removeMediaFiles } from './mediaFiles';
import { pickPictures, toJpeg } from './pictures';

const MAX_PX = { photo: 1920, sketch: 1920, plan: 2400, small: 480 };

const text = {
  inUse: {
    en: 'A duct network is drawn on this plan. Change its plan first.',
    fr: 'Un réseau de gaines est tracé sur ce plan. Changez d’abord son plan.',
  },
  skipped: (count: number, of: number): Message => ({
    en: `${count} of ${of} pictures could not be read. The others were added.`,
    fr: `Images illisibles : ${count} sur ${of}. Les autres ont été ajoutées.`,
  }),
};

export type Media = Tables['media'];

/** The files are written first, so a row always has them. */
export async function addMedia(
  ctx: Context,
  projectId: string,
  kind: Media['kind'],
  picture: Picture,
): Promise<Media> {
  const full = await toJpeg(ctx, picture, MAX_PX[kind]);
  const small = await toJpeg(ctx, { uri: full.uri, opaque: true }, MAX_PX.small);
  const { width, height } = full;
  const media = {
    id: ctx.hashing.uuid(),
    projectId,
    kind,
    caption: '',
    width,
    height,
    takenAt: now(ctx),
  };
  try {
    await ctx.files.write(ctx.storage.slot, mediaFile(media.id, 'full'), full.bytes);
    await ctx.files.write(ctx.storage.slot, mediaFile(media.id, 'small'), small.bytes);
    await ctx.db.insertInto('media').values(media).execute();
  } catch (error) {
    await removeMediaFiles(ctx, [media]);
    throw error;
  }
  return media;
}

/** Decodes one picture at a time. One that cannot be read does not stop the others. */
export async function importPhotos(
  ctx: Context,
  projectId: string,
  source: PictureSource,
  onAdded: (media: Media, share: number) => void,
): Promise<void> {
  const pictures = await pickPictures(ctx, source, true);
  let skipped = 0;
  for (const [rank, picture] of pictures.entries()) {
    try {
      onAdded(await addMedia(ctx, projectId, 'photo', picture), (rank + 1) / pictures.length);
    } catch (error) {
      if (!(error instanceof Refusal) || ++skipped === pictures.length) throw error;
    }
  }
  if (skipped > 0) throw new Refusal(text.skipped(skipped, pictures.length));
}

/** Null if the user cancels. */
export async function importPlan(
  ctx: Context,
  projectId: string,
  source: PictureSource,
): Promise<Media | null> {
  const [picture] = await pickPictures(ctx, source, false);
  return picture ? addMedia(ctx, projectId, 'plan', picture) : null;
}

/** Newest first: a project's, or those of all a customer's projects. */
export function listMedia(
  ctx: Context,
  owner: 'projectId' | 'customerId',
  id: string,
): Promise<Media[]> {
  return ctx.db
    .selectFrom('media')
    .innerJoin('projects', 'projects.id', 'projectId')
    .selectAll('media')
    .where(owner, '=', id)
    .orderBy('takenAt', 'desc')
    .orderBy(sql`media.rowid`, 'desc')
    .execute();
}

export async function getMedia(ctx: Context, id: string): Promise<Media> {
  return found(
    await ctx.db.selectFrom('media').selectAll().where('id', '=', id).executeTakeFirst(),
  );
}

export interface MediaInAlbum extends Media {
  /** Its neighbours in its project's grid. */
  previousId?: string;
  nextId?: string;
}

export async function getMediaInAlbum(ctx: Context, id: string): Promise<MediaInAlbum> {
  const media = await getMedia(ctx, id);
  const album = await listMedia(ctx, 'projectId', media.projectId);
  const rank = album.findIndex((each) => each.id === id);
  return { ...media, previousId: album[rank - 1]?.id, nextId: album[rank + 1]?.id };
}

export async function saveCaption(ctx: Context, id: string, caption: string): Promise<void> {
  await ctx.db.updateTable('media').set({ caption }).where('id', '=', id).execute();
}

export async function deleteMedia(ctx: Context, id: string): Promise<void> {
  if (
    await ctx.db.selectFrom('ductNetworks').select('id').where('planId', '=', id).executeTakeFirst()
  )
    throw new Refusal(text.inUse);
  await ctx.db.deleteFrom('media').where('id', '=', id).execute();
  await removeMediaFiles(ctx, [{ id }]);
}
