import type { Catalogue } from '@/domain/catalogueModel';
import type { Decimal } from '@/domain/money';
import { OWN_PREFIX, withOwnFacts } from '@/domain/ownModel';
import { priceOf } from '@/domain/pricing';
import { getCompany } from '../company/company';
import type { Context } from '../context';
import { fromJson } from '../db/columns';
import { defineSetting } from '../settings';
import { getRelease, readModels } from './release';

const edition = defineSetting('catalogueEdition', { stamp: '' });
const built = new WeakMap<Context['changes'], { key: string; catalogue: Catalogue }>();

/** Call it in each transaction that changes the files, the installer's models or their prices. */
export function markCatalogueChanged(tx: Context): Promise<void> {
  return edition.set(tx, { stamp: tx.hashing.uuid() });
}

async function build(ctx: Context, markupPct: Decimal): Promise<Catalogue> {
  const release = await getRelease(ctx);
  const facts = await ctx.db.selectFrom('modelFacts').selectAll().execute();
  const prices = new Map(
    (await ctx.db.selectFrom('modelPrices').selectAll().execute()).map((price) => [
      price.modelId,
      price,
    ]),
  );
  const all = withOwnFacts(
    await readModels(release),
    new Map(facts.map((row) => [row.modelId, fromJson(row.facts)])),
  ).map((model) => ({
    ...model,
    own: model.id.startsWith(OWN_PREFIX),
    price: priceOf(model, prices.get(model.id), markupPct),
  }));
  const models = all.filter(({ withdrawn }) => !withdrawn);
  const brands = [...new Set(models.map(({ brand }) => brand))].map((name) => ({
    name,
    proOnly: release.manifest.brands.some((brand) => brand.name === name && brand.proOnly),
  }));
  return {
    version: release.manifest.version,
    brands: brands.sort((a, b) => Number(a.proOnly) - Number(b.proOnly)),
    models,
    byId: new Map(all.map((model) => [model.id, model])),
  };
}

/** The published models with the installer's own, at their prices. It is the same object until one of those changes. */
export async function getCatalogue(ctx: Context): Promise<Catalogue> {
  const { markupPct } = await getCompany(ctx);
  const key = `${(await edition.get(ctx)).stamp} ${markupPct}`;
  const known = built.get(ctx.changes);
  if (known?.key === key) return known.catalogue;
  const catalogue = await build(ctx, markupPct);
  built.set(ctx.changes, { key, catalogue });
  return catalogue;
}
