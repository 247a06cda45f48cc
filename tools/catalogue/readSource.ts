import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  perFigure,
  publishedModelSchema,
  versionSchema,
  type PublishedModel,
} from '@/domain/catalogueFormat';
import { faultCodeSchema, guidanceSchema, type Diagnostics } from '@/domain/diagnostics';
import { kindOf } from '@/domain/ownModel';
import { readNumber } from '@/domain/typedValues';
import { byKey, readTable, SourceError, type SourceRow } from './sourceTable';

export interface Source {
  version: string;
  models: PublishedModel[];
  diagnostics: Diagnostics;
  /** The official Cerfa 15497*04. Without it, one that is already published stays. */
  blank?: Buffer;
}

type Keyed = Map<string, SourceRow>;

const RANGES = [
  ['minIndoor', 'maxIndoor'],
  ['minConnectedIndex', 'maxConnectedIndex'],
  ['staticPressurePa', 'staticPressureMaxPa'],
] as const;

const figure = (cell = ''): number | undefined =>
  cell === '' ? undefined : Number(readNumber(cell)?.value);
const words = (cell = ''): string[] | undefined => (cell === '' ? undefined : cell.split(/\s+/));

function readModel(
  { cells, refuse, check }: SourceRow,
  brands: Keyed,
  sources: Keyed,
): PublishedModel {
  const brand = brands.get(cells.brand ?? '')?.cells ?? refuse('brand', 'is not in brands.csv');
  const model = check(publishedModelSchema, {
    ...Object.fromEntries(Object.entries(cells).filter(([, cell]) => cell !== '')),
    ...perFigure((name) => figure(cells[name])),
    id: cells.reference,
    priceHt: figure(cells.priceHt),
    proOnly: brand.proOnly === 'yes',
    portMaxIndex: words(cells.portMaxIndex)?.map(Number),
    refusedCombinations: words(cells.refusedCombinations)?.map((sizes) =>
      sizes.split('+').map(Number),
    ),
    sources: words(cells.sources)?.map(
      (key) =>
        sources.get(key)?.cells.document ?? refuse('sources', `${key} is not in sources.csv`),
    ),
  });
  if (!model.type || kindOf(model.type) !== model.kind)
    refuse('type', `is not a type of ${model.kind} unit`);
  for (const [least, most] of RANGES)
    if ((model[least] ?? 0) > (model[most] ?? Infinity)) refuse(least, `is above ${most}`);
  const perKw = figure(brand.indexPerKw);
  if (model.type === 'multi' && model.coolKw && perKw)
    model.capacityIndex ??= Math.round(model.coolKw * perKw);
  return model;
}

function readModels(folder: string): PublishedModel[] {
  const brands = byKey(readTable(folder, 'brands.csv'), 'name');
  for (const { cells, refuse } of brands.values())
    if (cells.proOnly !== 'yes' && cells.proOnly !== 'no') refuse('proOnly', 'must be yes or no');
  const sources = byKey(readTable(folder, 'sources.csv'), 'key');
  const models = new Map(
    [...byKey(readTable(folder, 'models.csv'), 'reference')].map(([id, row]) => [
      id,
      readModel(row, brands, sources),
    ]),
  );
  for (const [id, { cells, refuse }] of byKey(readTable(folder, 'pairings.csv'), 'outdoor')) {
    const outdoor = models.get(id);
    if (outdoor?.kind !== 'outdoor')
      return refuse('outdoor', `${id} is not an outdoor unit of models.csv`);
    outdoor.compatibleIndoor = (cells.indoor ?? '').split('|').map((each) => each.trim());
    const dangling = outdoor.compatibleIndoor.find((each) => models.get(each)?.kind !== 'indoor');
    if (dangling !== undefined) refuse('indoor', `${dangling} is not an indoor unit of models.csv`);
  }
  return [...models.values()];
}

function readDiagnostics(folder: string): Diagnostics {
  const guidance = guidanceSchema.parse(
    JSON.parse(readFileSync(join(folder, 'guides.json'), 'utf8')),
  );
  const codes = [
    ...byKey(readTable(folder, 'fault-codes.csv'), 'brand', 'range', 'code').values(),
  ].map(({ cells, check, refuse }) => {
    if (!guidance.guides.some(({ id }) => id === cells.guide))
      refuse('guide', `${cells.guide} is not in guides.json`);
    return check(faultCodeSchema, cells);
  });
  return { ...guidance, codes };
}

export function readSource(folder: string): Source {
  const version = readFileSync(join(folder, 'version.txt'), 'utf8').trim();
  if (!versionSchema.safeParse(version).success)
    throw new SourceError('version.txt: write a date, such as 2027.03.15');
  return { version, models: readModels(folder), diagnostics: readDiagnostics(folder) };
}
