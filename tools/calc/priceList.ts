import { z } from 'zod';
import { centsToDecimal } from '@/domain/money';
import { REJECTIONS } from '@/domain/priceList';
import { NO_HEADER, readPriceFile } from '../readPriceFile';

export async function priceListJob(input: unknown): Promise<object> {
  const list = await readPriceFile(z.object({ file: z.string() }).parse(input).file);
  if (!list) return { refused: true, reason: NO_HEADER };
  const { rows, rejected } = list;
  return {
    rows: rows.map(({ reference, priceHt }) => ({ reference, priceHt: centsToDecimal(priceHt) })),
    rejected: rejected.map(({ reference, typed, reason }) => ({
      reference,
      typed,
      reason: REJECTIONS[reason].en,
    })),
  };
}
