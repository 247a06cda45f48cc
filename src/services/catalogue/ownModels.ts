import type { CatalogueModel } from '@/domain/catalogueModel';
import { OWN_PREFIX, type ModelEntry, type ModelFacts } from '@/domain/ownModel';
import type { OwnPrice } from '@/domain/pricing';
import { Refusal } from '@/domain/refusal';
import { compact } from '@/domain/search';
import { transact, type Context } from '../context';
import { fromJson, toJson } from '../db/columns';
import { found } from '../found';
import { getCatalogue, markCatalogueChanged } from './catalogue';
import { getRelease, readModels } from './release';

const text = {
  exists: {
    en: 'This reference is already in the catalogue: open it there.',
    fr: 'Cette référence est déjà au catalogue : ouvrez-la plutôt.',
  },
};

export interface ModelRecord {
  /** As published, before anything that the installer typed. */
  published: CatalogueModel | null;
  facts: ModelFacts | null;
  price: OwnPrice;
}

export async function getModelRecord(ctx: Context, id: string | null): Promise<ModelRecord> {
  const row = await ctx.db
    .selectFrom('modelFacts')
    .select('facts')
    .where('modelId', '=', id)
    .executeTakeFirst();
  const price = await ctx.db
    .selectFrom('modelPrices')
    .select(['costHt', 'sellHt'])
    .where('modelId', '=', id)
    .executeTakeFirst();
  return {
    published: (await readModels(await getRelease(ctx))).find((model) => model.id === id) ?? null,
    facts: row ? fromJson(row.facts) : null,
    price: price ?? { costHt: null, sellHt: null },
  };
}

/** Adds a model when `id` is null. Returns its id. */
export function saveModel(
  ctx: Context,
  id: string | null,
  { costHt, sellHt, ...typed }: ModelEntry,
): Promise<string> {
  return transact(ctx, async (tx) => {
    const { models, brands } = await getCatalogue(tx);
    const modelId = id ?? OWN_PREFIX + tx.hashing.uuid();
    const reference = compact(typed.reference);
    if (
      modelId.startsWith(OWN_PREFIX) &&
      models.some((model) => model.id !== modelId && compact(model.reference) === reference)
    )
      throw new Refusal(text.exists);
    const brand =
      brands.find(({ name }) => compact(name) === compact(typed.brand))?.name ?? typed.brand;
    await tx.db
      .replaceInto('modelFacts')
      .values({ modelId, facts: toJson({ ...typed, brand }) })
      .execute();
    await tx.db.replaceInto('modelPrices').values({ modelId, costHt, sellHt }).execute();
    await markCatalogueChanged(tx);
    return modelId;
  });
}

/** Takes one of the installer's models out of the lists. Sets and quotes that hold it keep it. */
export function withdrawOwnModel(ctx: Context, modelId: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const facts = found((await getModelRecord(tx, modelId)).facts ?? undefined);
    await tx.db
      .replaceInto('modelFacts')
      .values({ modelId, facts: toJson({ ...facts, withdrawn: true }) })
      .execute();
    await markCatalogueChanged(tx);
  });
}
