import { basename } from 'node:path';
import type { PublishedModel } from '@/domain/catalogueFormat';
import { centsToDecimal } from '@/domain/money';
import { isComplete, preselect, readPrices, REJECTIONS } from '@/domain/priceList';
import { compact } from '@/domain/search';
import { fileAt } from '@/platform/filePicker.node';
import { openPriceList } from '@/services/library/priceImport';
import { SourceError } from './sourceTable';

/** Gives the models that a manufacturer's price list names their list price. */
export async function withListPrices(
  models: readonly PublishedModel[],
  path: string,
): Promise<PublishedModel[]> {
  const sheets = await openPriceList(await fileAt(path));
  const layout = preselect(sheets);
  const sheet = sheets[layout.sheet];
  if (!sheet || !isComplete(layout))
    throw new SourceError(`${basename(path)}: no header names a reference and a price before tax`);
  const { rows, rejected } = readPrices(sheet, layout);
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
