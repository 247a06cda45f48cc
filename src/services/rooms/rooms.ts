import { parseOrRefuse } from '@/domain/fields';
import { roomLossW } from '@/domain/heatLoss';
import { roomSchema, type Room } from '@/domain/room';
import { transact, type Context } from '../context';
import { fromJson, toJson } from '../db/columns';
import type { RoomTables } from '../db/tables/rooms';
import { found } from '../found';
import { requireLicence } from '../licence/licence';
import { getProject, recordEvent } from '../projects/projects';

const text = {
  started: { en: 'Heat-loss study started', fr: 'Bilan thermique commencé' },
};

export interface StoredRoom extends Room {
  id: string;
  lossW: number;
}

export interface Study {
  outdoorTempC: number;
  rooms: StoredRoom[];
}

type RoomRow = RoomTables['rooms'];

/** Losses are worked out on reading, so they follow the project's outdoor temperature. */
export async function getStudy(ctx: Context, projectId: string): Promise<Study> {
  const { outdoorTempC } = await getProject(ctx, projectId);
  const rows = await ctx.db
    .selectFrom('rooms')
    .selectAll()
    .where('projectId', '=', projectId)
    .orderBy('position')
    .execute();
  const rooms = rows.map((row) => {
    const room = fromJson(row.room);
    return { ...room, id: row.id, lossW: roomLossW(room, outdoorTempC) };
  });
  return { outdoorTempC, rooms };
}

export async function listRooms(ctx: Context, projectId: string): Promise<StoredRoom[]> {
  return (await getStudy(ctx, projectId)).rooms;
}

async function checkedRoom(ctx: Context, projectId: string, room: Room): Promise<Room> {
  const { outdoorTempC } = await getProject(ctx, projectId);
  const typed = Object.fromEntries(
    Object.entries(room).map(([key, value]) => [key, String(value)]),
  );
  return parseOrRefuse(roomSchema(outdoorTempC), typed);
}

async function startStudy(tx: Context, projectId: string): Promise<void> {
  const { studies } = await tx.db
    .selectFrom('rooms')
    .select((row) => row.fn.count<number>('projectId').distinct().as('studies'))
    .executeTakeFirstOrThrow();
  await requireLicence(tx, { need: 'studies', count: studies + 1 });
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
