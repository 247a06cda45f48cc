import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { line } from '@tests/support/records';
import { cents, centsToDecimal, eurosToCents, share, sum } from './money';
import { computeTotals, depositTotals, lineHt, remainingTotals } from './totals';

const anyLine = fc
  .record({
    price: fc.nat(900_000),
    qty: fc.integer({ min: 1, max: 50_000 }),
    discount: fc.nat(10_000),
    vatRate: fc.constantFrom('5.5', '10', '20'),
  })
  .map(({ price, qty, discount, vatRate }) =>
    line('0', {
      unitHt: cents(price),
      qty: String(qty / 1000),
      discountPct: String(discount / 100),
      vatRate,
    }),
  );
const anyLines = fc.array(anyLine, { minLength: 1, maxLength: 8 });

test('halves round away from zero, where floats would not', () => {
  expect(lineHt(line('1.15', { qty: '0.5' }))).toBe(58);
  expect(lineHt(line('-1.15', { qty: '0.5' }))).toBe(-58);
  expect(lineHt(line('-0.01', { qty: '0.1' }))).toBe(0);
});

test('VAT is rounded once per rate, on the sum of the rounded lines', () => {
  expect(computeTotals([line('0.03'), line('0.03'), line('0.03')]).totalVat).toBe(2);
});

test('the odd cent of a discount goes to the higher rate', () => {
  const { byRate } = computeTotals([line('100', { vatRate: '10' }), line('100')], cents(1));
  expect(byRate.map(({ rate, base }) => [rate, base])).toEqual([
    ['20', 9999],
    ['10', 10000],
  ]);
});

test('an amount survives being written and read', () => {
  fc.assert(
    fc.property(fc.integer(), (amount) => eurosToCents(centsToDecimal(cents(amount))) === amount),
  );
});

test('shares add up, each within a cent of its exact part', () => {
  fc.assert(
    fc.property(
      fc.nat(1e8),
      fc.array(fc.integer({ min: 1, max: 1e8 }), { minLength: 1 }),
      (amount, weights) => {
        const parts = share(cents(amount), weights.map(cents));
        const whole = sum(weights.map(cents));
        expect(sum(parts)).toBe(amount);
        parts.forEach((part, index) =>
          expect(Math.abs(part - (amount * weights[index]) / whole)).toBeLessThan(1),
        );
      },
    ),
  );
});

test('the order of the lines changes no total', () => {
  fc.assert(
    fc.property(
      anyLines,
      (lines) => void expect(computeTotals([...lines].reverse())).toEqual(computeTotals(lines)),
    ),
  );
});

test('deposit plus balance is the quote at every rate, and a deposit as a sum is that sum', () => {
  fc.assert(
    fc.property(anyLines, fc.nat(100), (lines, percent) => {
      const whole = computeTotals(lines);
      const amountTtc = cents(Math.floor((whole.totalTtc * percent) / 100));
      const asSum = depositTotals(whole, { kind: 'amount', amountTtc });
      expect(asSum.totalTtc).toBe(amountTtc);
      for (const deposit of [
        asSum,
        depositTotals(whole, { kind: 'percent', percent: String(percent) }),
      ]) {
        const balance = remainingTotals(whole, deposit);
        const added = balance.byRate.map(({ rate, base, vat }, index) => ({
          rate,
          base: base + deposit.byRate[index].base,
          vat: vat + deposit.byRate[index].vat,
        }));
        expect(added).toEqual(whole.byRate);
      }
    }),
  );
});
