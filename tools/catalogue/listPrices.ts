import { basename } from 'node:path';
import type { PublishedModel } from '@/domain/catalogueFormat';
import { centsToDecimal } from '@/domain/money';
import { REJECTIONS } from '@/domain/priceList';
import { compact } from '@/domain/search';
import { NO_HEADER, readPriceFile } from '../readPriceFile';
import { SourceError } from './sourceTable';

/** Gives the models that a manufacturer's price list names their list price. */
export async function withListPrices(
  models: readonly PublishedModel[],
  path: string,
): Promise<PublishedModel[]> {
  const list = await readPriceFile(path);
  if (!list) throw new SourceError(`${basename(path)}: ${NO_HEADER}`);
  const { rows, rejected, layout } = list;
  const known = new Set(models.map(({ id }) => compact(id)));
  const bad = rejected.find(({ reference }) => known.has(compact(reference)));
  if (bad)
    throw new SourceError(
      `${basename(path)}, row ${bad.row}, column ${layout.price + 1}: ${REJECTIONS[bad.reason].en}`,
    );
  const prices = new Map(
    rows.map(({ reference, priceHt }) => [compact(reference), Number(centsToDecimal(priceHt))]),
  );
  return models.map((model) => {
    const priceHt = prices.get(compact(model.id));
    return priceHt === undefined ? model : { ...model, priceHt, priceKind: 'list' };
  });
}
