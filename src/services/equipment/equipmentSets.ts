import { checkSet } from '@/domain/compatibility';
import { licenceNeeds, modelIdsOf, type EquipmentSet } from '@/domain/equipmentSet';
import { modelLine } from '@/domain/modelLine';
import { Refusal } from '@/domain/refusal';
import { getCatalogue } from '../catalogue/catalogue';
import { now, transact, type Context } from '../context';
import { toJson } from '../db/columns';
import { found } from '../found';
import { requireLicence } from '../licence/licence';
import { addToQuote } from '../quotes/addToQuote';
import { getSet } from './storedSets';

/** Refuses a change that goes beyond the licence. */
export async function requireSetAllowed(
  ctx: Context,
  before: EquipmentSet,
  after: EquipmentSet,
): Promise<void> {
  const { brands } = await getCatalogue(ctx);
  const proBrand = brands.some(({ name, proOnly }) => name === after.brand && proOnly);
  for (const request of licenceNeeds(before, after, proBrand)) await requireLicence(ctx, request);
}

export function createSet(ctx: Context, projectId: string, set: EquipmentSet): Promise<string> {
  return transact(ctx, async (tx) => {
    await requireSetAllowed(tx, { brand: '', groups: [] }, set);
    const id = tx.hashing.uuid();
    await tx.db
      .insertInto('equipmentSets')
      .values({ id, projectId, createdAt: now(tx), content: toJson(set) })
      .execute();
    return id;
  });
}

export function saveSet(ctx: Context, id: string, set: EquipmentSet): Promise<void> {
  return transact(ctx, async (tx) => {
    await requireSetAllowed(tx, (await getSet(tx, id)).set, set);
    await tx.db
      .updateTable('equipmentSets')
      .set({ content: toJson(set) })
      .where('id', '=', id)
      .execute();
  });
}

export async function deleteSet(ctx: Context, id: string): Promise<void> {
  await ctx.db.deleteFrom('equipmentSets').where('id', '=', id).execute();
}

/** Adds a line for each model of a set that passes. Returns the quote's id. */
export async function quoteSet(ctx: Context, id: string): Promise<string> {
  const { projectId, set } = await getSet(ctx, id);
  const { byId } = await getCatalogue(ctx);
  const { obstacle } = checkSet(set, byId);
  if (obstacle) throw new Refusal(obstacle);
  const ids = modelIdsOf(set);
  const lines = [...new Set(ids)].map((modelId) =>
    modelLine(found(byId.get(modelId)), ids.filter((each) => each === modelId).length),
  );
  return addToQuote(ctx, projectId, id, lines);
}
