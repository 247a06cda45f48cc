import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { listEntries, searchEntries } from '@/domain/diagnostics';
import { bundledRelease } from '@/services/catalogue/release';
import { withListPrices } from './listPrices';
import { readSource } from './readSource';
import { writeRelease } from './writeRelease';

const source = readSource('catalogue/source');

function copyOf(folder) {
  const copy = mkdtempSync(join(tmpdir(), 'hvac-'));
  cpSync(folder, copy, { recursive: true });
  onTestFinished(() => rmSync(copy, { recursive: true }));
  return copy;
}

test('the bundled copy is what the source publishes, and a change needs a new version', () => {
  const folder = copyOf('catalogue/published');
  expect(writeRelease(source, folder)).toEqual(bundledRelease.manifest);
  expect(() => writeRelease({ ...source, models: source.models.slice(1) }, folder)).toThrow(
    /needs a later version/,
  );
  expect([source.models.length, source.diagnostics.codes.length]).toEqual([556, 489]);
});

test.each([
  [
    'models.csv',
    'FTXP25N9',
    'FTXP20N9',
    'models.csv, row 3, column reference: FTXP20N9 appears twice',
  ],
  ['models.csv', 'wall,2.0', 'wall,2000', 'models.csv, row 2, column coolKw'],
  ['models.csv', 'wall,2.0', 'wall,deux', 'models.csv, row 2, column coolKw'],
  [
    'pairings.csv',
    /\n([^,]+),/,
    '\n$1,GHOST|',
    'pairings.csv, row 2, column indoor: GHOST is not an indoor unit',
  ],
  ['fault-codes.csv', ',protection,', ',none,', 'fault-codes.csv, row 2, column guide'],
])('bad data in %s is refused by row and column', (file, good, bad, message) => {
  const folder = copyOf('catalogue/source');
  writeFileSync(join(folder, file), readFileSync(join(folder, file), 'utf8').replace(good, bad));
  expect(() => readSource(folder)).toThrow(message);
});

test('a manufacturer’s price list becomes list prices', async () => {
  const path = join(copyOf('catalogue/source'), 'tarif.csv');
  writeFileSync(path, 'Réf.;Prix public HT\nFTXP20N9;700,50\nautre;sur devis');
  expect(
    (await withListPrices(source.models, path)).filter(({ priceKind }) => priceKind === 'list'),
  ).toMatchObject([{ id: 'FTXP20N9', priceHt: 700.5 }]);
  writeFileSync(path, 'Réf.;Prix public HT\nFTXP20N9;1.700');
  await expect(withListPrices(source.models, path)).rejects.toThrow('tarif.csv, row 2, column 2');
});

test('every code and at least 25 symptoms open with safety, and are found as typed', () => {
  const entries = listEntries(source.diagnostics);
  expect(entries.filter(({ fault }) => !fault).length).toBeGreaterThanOrEqual(25);
  expect(entries.filter(({ checks }) => !checks[0].startsWith('Couper'))).toEqual([]);
  for (const { id, fault } of entries.filter((entry) => entry.fault)) {
    expect(
      searchEntries(entries, [...fault.code.toLowerCase()].join(' '), fault.brand).map(
        (entry) => entry.id,
      ),
    ).toContain(id);
  }
  expect(searchEntries(entries, 'fuite eau', null)[0].id).toBe('waterLeak');
});
