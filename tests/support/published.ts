import { cpSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readSource, type Source } from '../../tools/catalogue/readSource';
import { writeRelease } from '../../tools/catalogue/writeRelease';

const unit = { brand: 'Testco', range: 'Test', priceHt: 1000, proOnly: false, tier: 'A' };

/** A made-up brand, written like the specification's example record. */
export const testco = [
  {
    ...unit,
    id: 'T-M50',
    kind: 'outdoor',
    coolKw: 5,
    heatKw: 6,
    capacityIndex: 50,
    maxIndoor: 3,
    ratioMin: 50,
    ratioMax: 130,
    compatibleIndoor: ['T-W25'],
  },
  { ...unit, id: 'T-W25', kind: 'indoor', coolKw: 2.5, heatKw: 3, capacityIndex: 25 },
];

/** A new folder with the bundled version and a later one on top, by default with Testco added. */
export function publishLater(
  change = (models: Source['models']) => [...models, ...testco],
  blank?: Buffer,
) {
  const folder = mkdtempSync(join(tmpdir(), 'hvac-catalogue-'));
  cpSync('catalogue/published', folder, { recursive: true });
  const source = readSource('catalogue/source');
  writeRelease({ ...source, version: '2099.01.01', models: change(source.models), blank }, folder);
  return folder;
}
