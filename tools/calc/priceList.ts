import { z } from 'zod';
import { centsToDecimal } from '@/domain/money';
import { isComplete, preselect, readPrices, REJECTIONS } from '@/domain/priceList';
import { fileAt } from '@/platform/filePicker.node';
import { openPriceList } from '@/services/library/priceImport';

export async function priceListJob(input: unknown): Promise<object> {
  const sheets = await openPriceList(
    await fileAt(z.object({ file: z.string() }).parse(input).file),
  );
  const layout = preselect(sheets);
  const sheet = sheets[layout.sheet];
  if (!sheet || !isComplete(layout))
    return { refused: true, reason: 'No header names a reference and a price before tax.' };
  const { rows, rejected } = readPrices(sheet, layout);
  return {
    rows: rows.map(({ reference, priceHt }) => ({ reference, priceHt: centsToDecimal(priceHt) })),
    rejected: rejected.map(({ reference, typed, reason }) => ({
      reference,
      typed,
      reason: REJECTIONS[reason].en,
    })),
  };
}
