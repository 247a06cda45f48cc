import type { Kit, KitDetails } from '@/domain/library';
import type { Decimal } from '@/domain/money';
import { getCatalogue } from '../catalogue/catalogue';
import { transact, type Context } from '../context';
import { fromJson, toJson } from '../db/columns';
import { toItem } from './items';

export async function listKits(ctx: Context): Promise<Kit[]> {
  const kits = await ctx.db.selectFrom('kits').selectAll().orderBy('name').execute();
  const parts = await ctx.db
    .selectFrom('kitParts')
    .innerJoin('libraryItems', 'id', 'itemId')
    .selectAll('libraryItems')
    .select(['kitId', 'qty'])
    .orderBy('position')
    .execute();
  return kits.map((kit) => ({
    ...kit,
    forTypes: fromJson(kit.forTypes),
    parts: parts.flatMap(({ kitId, qty, ...item }) =>
      kitId === kit.id ? [{ qty, item: toItem(item) }] : [],
    ),
  }));
}

/** Adds a kit when `id` is null. */
export function saveKit(
  ctx: Context,
  id: string | null,
  { name, forTypes, parts }: KitDetails,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const kitId = id ?? tx.hashing.uuid();
    await deleteKit(tx, kitId);
    await tx.db
      .insertInto('kits')
      .values({ id: kitId, name, forTypes: toJson(forTypes) })
      .execute();
    await tx.db
      .insertInto('kitParts')
      .values(parts.map((part, position) => ({ ...part, kitId, position })))
      .execute();
  });
}

export async function deleteKit(ctx: Context, id: string): Promise<void> {
  await ctx.db.deleteFrom('kits').where('id', '=', id).execute();
}

/** The kits that install these units, each with how many times. */
export async function kitsFor(
  ctx: Context,
  units: readonly { modelId: string; qty: Decimal }[],
): Promise<{ kit: Kit; count: Decimal }[]> {
  if (units.length === 0) return [];
  const { byId } = await getCatalogue(ctx);
  return (await listKits(ctx)).flatMap((kit) => {
    const served = units.filter(({ modelId }) =>
      kit.forTypes.some((type) => type === byId.get(modelId)?.type),
    );
    const count = served.reduce((total, { qty }) => total + Math.ceil(Number(qty)), 0);
    return count > 0 && kit.parts.length > 0 ? [{ kit, count: String(count) }] : [];
  });
}
