import { z } from 'zod';
import { moneyField, parseOrRefuse, percentField } from '@/domain/fields';
import { centsToDecimal } from '@/domain/money';
import { requireNoNegativeBase } from '@/domain/quoteChecks';
import { figuresSchema } from '@/domain/quoteEditing';
import {
  computeTotals,
  depositTotals,
  lineHt,
  remainingTotals,
  type Deposit,
  type Totals,
} from '@/domain/totals';

const totalsInput = z.object({
  lines: z.array(figuresSchema),
  discountHt: moneyField({ min: 0 }).optional(),
  depositPct: percentField.optional(),
  depositTtc: moneyField({ min: 0 }).optional(),
});

function written({ byRate, totalHt, totalVat, totalTtc }: Totals): object {
  return {
    byRate: Object.fromEntries(
      byRate.map(({ rate, base, vat }) => [
        rate,
        { base: centsToDecimal(base), vat: centsToDecimal(vat) },
      ]),
    ),
    totalHt: centsToDecimal(totalHt),
    totalVat: centsToDecimal(totalVat),
    totalTtc: centsToDecimal(totalTtc),
  };
}

export function amountJob(input: unknown): object {
  return { amount: centsToDecimal(parseOrRefuse(z.object({ text: moneyField() }), input).text) };
}

export function totalsJob(input: unknown): object {
  const { lines, discountHt, depositPct, depositTtc } = parseOrRefuse(totalsInput, input);
  const totals = computeTotals(lines, discountHt);
  requireNoNegativeBase(totals);
  const answer = { lineHt: lines.map((line) => centsToDecimal(lineHt(line))), ...written(totals) };
  const asSum: Deposit | null =
    depositTtc === undefined ? null : { kind: 'amount', amountTtc: depositTtc };
  const deposit: Deposit | null =
    depositPct === undefined ? asSum : { kind: 'percent', percent: depositPct };
  if (!deposit) return answer;
  const part = depositTotals(totals, deposit);
  const balance = remainingTotals(totals, part);
  requireNoNegativeBase(balance);
  return { ...answer, deposit: written(part), balance: written(balance) };
}
