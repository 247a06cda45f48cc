import { climateAt, USUAL_SITE, type Climate, type Site } from '@/domain/climate';
import type { Need } from '@/domain/coverage';
import { EXAMPLE_ID } from '@/domain/example';
import { parseOrRefuse } from '@/domain/fields';
import { coolingTerms, lossTerms, mergeTerms, totalW, type Term } from '@/domain/heatLoss';
import { Refusal } from '@/domain/refusal';
import { FIRST_ROOM, roomSchema, typedRoom, type Room } from '@/domain/room';
import { transact, type Context } from '../context';
import { fromJson, toJson } from '../db/columns';
import type { RoomTables } from '../db/tables/rooms';
import { found } from '../found';
import { requireLicence } from '../licence/licence';
import { getProject, recordEvent } from '../projects/projects';

const text = {
  noClimate: {
    en: 'Enter the outdoor temperature first.',
    fr: 'Saisissez d’abord la température de base.',
  },
  started: { en: 'Heat-loss study started', fr: 'Bilan thermique commencé' },
};

export interface StoredRoom extends Room {
  id: string;
  lossW: number;
  /** Zero while the summer temperature is unknown. */
  coolingW: number;
}

export interface Study {
  site: Site;
  need: Need;
  climate: Climate;
  typedWinterC: number | null;
  winterC: number | null;
  summerC: number | null;
  rooms: StoredRoom[];
  losses: Term[];
  gains: Term[];
}

type RoomRow = RoomTables['rooms'];

/** Loads are worked out on reading, so they follow the site's climate. A typed temperature wins over the tables'. */
export async function getStudy(ctx: Context, projectId: string): Promise<Study> {
  const { outdoorTempC, siteAddress } = await getProject(ctx, projectId);
  const stored = await ctx.db
    .selectFrom('studies')
    .selectAll()
    .where('projectId', '=', projectId)
    .executeTakeFirst();
  const site = stored ? fromJson(stored.site) : USUAL_SITE;
  const climate = climateAt(siteAddress.postcode, site);
  const winterC = outdoorTempC ?? climate.winterC;
  const summerC = site.summerTempC ?? climate.summerC;
  const rows = await ctx.db
    .selectFrom('rooms')
    .selectAll()
    .where('projectId', '=', projectId)
    .orderBy('position')
    .execute();
  const worked = rows.map(({ id, room: json }) => {
    const room = fromJson(json);
    return {
      id,
      room,
      losses: winterC === null ? [] : lossTerms(room, winterC),
      gains: summerC === null ? [] : coolingTerms(room, summerC),
    };
  });
  return {
    site,
    need: stored?.need ?? 'both',
    climate,
    typedWinterC: outdoorTempC,
    winterC,
    summerC,
    rooms: worked.map(({ id, room, losses, gains }) => ({
      ...room,
      id,
      lossW: totalW(losses),
      coolingW: totalW(gains),
    })),
    losses: mergeTerms(worked.flatMap(({ losses }) => losses)),
    gains: mergeTerms(worked.flatMap(({ gains }) => gains)),
  };
}

async function saveStudy(
  tx: Context,
  projectId: string,
  changes: Partial<Pick<Study, 'site' | 'need'>>,
): Promise<void> {
  const { site, need } = { ...(await getStudy(tx, projectId)), ...changes };
  await tx.db
    .replaceInto('studies')
    .values({ projectId, site: toJson(site), need })
    .execute();
}

export function saveNeed(ctx: Context, projectId: string, need: Need): Promise<void> {
  return transact(ctx, (tx) => saveStudy(tx, projectId, { need }));
}

export function saveClimate(
  ctx: Context,
  projectId: string,
  site: Site,
  outdoorTempC: number | null,
): Promise<void> {
  return transact(ctx, async (tx) => {
    await saveStudy(tx, projectId, { site });
    await tx.db.updateTable('projects').set({ outdoorTempC }).where('id', '=', projectId).execute();
  });
}

export async function listRooms(ctx: Context, projectId: string): Promise<StoredRoom[]> {
  return (await getStudy(ctx, projectId)).rooms;
}

async function checkedRoom(ctx: Context, projectId: string, room: Room): Promise<Room> {
  const { winterC } = await getStudy(ctx, projectId);
  if (winterC === null) throw new Refusal(text.noClimate);
  return parseOrRefuse(roomSchema(winterC), typedRoom({ ...FIRST_ROOM, ...room }, 'en'));
}

async function startStudy(tx: Context, projectId: string): Promise<void> {
  const { studies } = await tx.db
    .selectFrom('rooms')
    .select((row) => row.fn.count<number>('projectId').distinct().as('studies'))
    .where('projectId', '!=', EXAMPLE_ID)
    .executeTakeFirstOrThrow();
  if (projectId !== EXAMPLE_ID) await requireLicence(tx, { need: 'studies', count: studies + 1 });
  await recordEvent(tx, projectId, text.started);
}

/** Adds a room when `roomId` is null. Gives the room's id. */
export function saveRoom(
  ctx: Context,
  projectId: string,
  roomId: string | null,
  details: Room,
): Promise<string> {
  return transact(ctx, async (tx) => {
    const room = toJson(await checkedRoom(tx, projectId, details));
    if (roomId !== null) {
      const update = tx.db
        .updateTable('rooms')
        .set({ room })
        .where('id', '=', roomId)
        .where('projectId', '=', projectId);
      return found(await update.returning('id').executeTakeFirst()).id;
    }
    const { last } = await tx.db
      .selectFrom('rooms')
      .select((row) => row.fn.max<number | null>('position').as('last'))
      .where('projectId', '=', projectId)
      .executeTakeFirstOrThrow();
    if (last === null) await startStudy(tx, projectId);
    const id = tx.hashing.uuid();
    await tx.db
      .insertInto('rooms')
      .values({ id, projectId, position: (last ?? 0) + 1, room })
      .execute();
    return id;
  });
}

/** Gives what `restoreRoom` needs to undo it. */
export async function removeRoom(ctx: Context, id: string): Promise<RoomRow> {
  return found(
    await ctx.db.deleteFrom('rooms').where('id', '=', id).returningAll().executeTakeFirst(),
  );
}

export async function restoreRoom(ctx: Context, removed: RoomRow): Promise<void> {
  await ctx.db.insertInto('rooms').values(removed).execute();
}
