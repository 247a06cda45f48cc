import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney } from '@/i18n/format';
import { dateField, moneyField, numberField, optional, parseOrRefuse } from './fields';
import { regNoField, vatNoField } from './identifiers';
import { cents } from './money';
import { fold } from './search';

test.each([
  ['987,6', 98760],
  [' 9\u202f876,54 € ', 987654],
  ['9.876,54', 987654],
  ['9,876.54', 987654],
  ['1.000.000', 100000000],
  ['€12', 1200],
  [',5', 50],
  ['12,', 1200],
  ['−45', -4500],
  ['-0', 0],
])('the price "%s" is %i cents', (typed, amount) => {
  expect(parseOrRefuse(moneyField(), typed)).toBe(amount);
});

test.each([
  ['', /Fill in/],
  ['douze', /Enter a number/],
  ['1e3', /Enter a number/],
  ['4,5,6', /Enter a number/],
  ['12.34,5', /Enter a number/],
  ['-', /Enter a number/],
  ['2,000', /Too many decimals/],
  ['2.500', /Too many decimals/],
  ['10 000 000', /at most/],
])('the price "%s" is refused', (typed, reason) => {
  expect(() => parseOrRefuse(moneyField(), typed)).toThrow(reason);
});

test('any amount as the app prints it can be typed back', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -9e8, max: 9e8 }),
      fc.constantFrom('fr', 'en'),
      (amount, language) => {
        expect(parseOrRefuse(moneyField(), formatMoney(cents(amount), language))).toBe(amount);
      },
    ),
  );
});

test('an optional field may be empty, and keeps its rule otherwise', () => {
  const height = optional(numberField({ decimals: 2, above: 0, max: 10 }), null);
  expect([parseOrRefuse(height, ' '), parseOrRefuse(height, '2,5')]).toEqual([null, 2.5]);
  expect(() => parseOrRefuse(height, '0')).toThrow('Must be more than 0.');
});

test.each(['5/3/27', '05.03.2027', '05032027', '5 3 2027', '2027-03-05'])(
  '"%s" is the 5th of March',
  (typed) => {
    expect(parseOrRefuse(dateField, typed)).toBe('2027-03-05');
  },
);

test.each(['29/02/2027', '03/25/2027', 'demain'])('"%s" is no date', (typed) => {
  expect(() => parseOrRefuse(dateField, typed)).toThrow(/DD\/MM\/YYYY/);
});

test('registration and VAT numbers are checked, however they are spaced', () => {
  expect(parseOrRefuse(regNoField, '123 456 782 00010')).toBe('12345678200010');
  expect(parseOrRefuse(vatNoField, 'fr 11 123.456.782')).toBe('FR11123456782');
  expect(() => parseOrRefuse(regNoField, '123456783')).toThrow(/check digit/);
  expect(() => parseOrRefuse(regNoField, '1234')).toThrow(/9 digits/);
  expect(() => parseOrRefuse(vatNoField, 'FR12123456782')).toThrow(/not a valid/);
});

test('folding ignores accents, case and punctuation', () => {
  expect(fold('  Éloïse d’Œuvray-Lætitia ')).toBe('eloise d oeuvray laetitia');
});
