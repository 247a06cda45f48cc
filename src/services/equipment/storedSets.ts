import type { EquipmentSet } from '@/domain/equipmentSet';
import type { Context } from '../context';
import { fromJson } from '../db/columns';
import { found } from '../found';

export interface StoredSet {
  id: string;
  projectId: string;
  set: EquipmentSet;
}

export async function listSets(ctx: Context, projectId: string): Promise<StoredSet[]> {
  const rows = await ctx.db
    .selectFrom('equipmentSets')
    .selectAll()
    .where('projectId', '=', projectId)
    .orderBy('createdAt')
    .execute();
  return rows.map(({ id, content }) => ({ id, projectId, set: fromJson(content) }));
}

export async function getSet(ctx: Context, id: string): Promise<StoredSet> {
  const { projectId, content } = found(
    await ctx.db.selectFrom('equipmentSets').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  return { id, projectId, set: fromJson(content) };
}
