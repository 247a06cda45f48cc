import type { Room } from '@/domain/room';
import type { Context } from '../context';
import { fromJson } from '../db/columns';

export interface StoredRoom extends Room {
  id: string;
  lossW: number;
}

export async function listRooms(ctx: Context, projectId: string): Promise<StoredRoom[]> {
  const rows = await ctx.db
    .selectFrom('rooms')
    .selectAll()
    .where('projectId', '=', projectId)
    .orderBy('position')
    .execute();
  return rows.map(({ id, lossW, room }) => ({ ...fromJson(room), id, lossW }));
}
