import { isComplete, preselect, readPrices, type PriceLayout } from '@/domain/priceList';
import { fileAt } from '@/platform/filePicker.node';
import { openPriceList } from '@/services/library/priceImport';

export const NO_HEADER = 'no header names a reference and a price before tax';

/** Reads a price list with the columns that the import screen would preselect. Null if it finds none. */
export async function readPriceFile(
  path: string,
): Promise<(ReturnType<typeof readPrices> & { layout: PriceLayout }) | null> {
  const sheets = await openPriceList(await fileAt(path));
  const layout = preselect(sheets);
  const sheet = sheets[layout.sheet];
  return sheet && isComplete(layout) ? { ...readPrices(sheet, layout), layout } : null;
}
