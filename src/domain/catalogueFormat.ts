// The published files. The publisher and the app check them with the same schemas.
import { z } from 'zod';
import { INDOOR_TYPES, OUTDOOR_TYPES, type CatalogueModel } from './catalogueModel';
import { eurosToCents } from './money';

export const MANIFEST_PATH = 'catalogue/manifest.json';
export const PUBLISHED_PATH = /^(catalogue|diagnostics)\/[a-z0-9][a-z0-9.-]*\.json$/;
export const MAX_MANIFEST_BYTES = 100_000;
const MAX_FILE_BYTES = 20_000_000;

/** A date, with a further digit for a second release that day. Versions sort as text. */
export const versionSchema = z.string().regex(/^\d{4}\.\d\d\.\d\d(\.\d)?$/);

const fileSchema = z.object({
  path: z.string().regex(PUBLISHED_PATH),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  bytes: z.int().positive().max(MAX_FILE_BYTES),
});
export type PublishedFile = z.output<typeof fileSchema>;

export const manifestSchema = z.object({
  format: z.literal(1),
  version: versionSchema,
  brands: z
    .array(fileSchema.extend({ name: z.string().min(1), proOnly: z.boolean() }))
    .min(1)
    .max(100),
  diagnostics: fileSchema,
  /** The official Cerfa 15497*04. */
  blank: fileSchema.optional(),
});
export type Manifest = z.output<typeof manifestSchema>;

export function filesOf({ brands, diagnostics, blank }: Manifest): PublishedFile[] {
  return [...brands, diagnostics, ...(blank ? [blank] : [])];
}

export const blankFileSchema = z.object({ pdfBase64: z.base64() });
export type BlankFile = z.output<typeof blankFileSchema>;

/** The largest believable value of each figure. All are above zero. */
export const FIGURE_LIMITS = {
  coolKw: 200,
  heatKw: 200,
  heatKwMinus7: 200,
  capacityIndex: 2000,
  minIndoor: 64,
  maxIndoor: 64,
  minConnectedIndex: 3000,
  maxConnectedIndex: 3000,
  staticPressurePa: 500,
  staticPressureMaxPa: 500,
  airflowM3h: 20_000,
  chargeKg: 100,
  prechargedLengthM: 200,
  extraChargeGPerM: 500,
  seer: 15,
  scop: 10,
} as const;
export type Figure = keyof typeof FIGURE_LIMITS;
export const FIGURES = Object.keys(FIGURE_LIMITS) as Figure[];

export function perFigure<Value>(make: (figure: Figure) => Value): Record<Figure, Value> {
  return Object.fromEntries(FIGURES.map((figure) => [figure, make(figure)])) as Record<
    Figure,
    Value
  >;
}

const index = z.number().positive();

export const publishedModelSchema = z.object({
  id: z.string().min(1),
  brand: z.string().min(1),
  range: z.string().min(1),
  reference: z.string().min(1).optional(),
  kind: z.enum(['outdoor', 'indoor']),
  type: z.enum([...OUTDOOR_TYPES, ...INDOOR_TYPES]).optional(),
  ...perFigure((figure) => z.number().positive().max(FIGURE_LIMITS[figure]).optional()),
  /** The connection limits in % of `capacityIndex`, for manufacturers who give them so. */
  ratioMin: index.optional(),
  ratioMax: index.optional(),
  portMaxIndex: z.array(index).optional(),
  refusedCombinations: z.array(z.array(index)).optional(),
  compatibleIndoor: z.array(z.string()).optional(),
  refrigerant: z.string().optional(),
  /** In euros. */
  priceHt: z.number().nonnegative().max(1_000_000),
  priceKind: z.enum(['estimate', 'observed', 'list']).optional(),
  proOnly: z.boolean(),
  tier: z.enum(['A', 'B', 'C']).optional(),
  sources: z.array(z.string()).optional(),
  notes: z.string().optional(),
  withdrawn: z.boolean().optional(),
});
export type PublishedModel = z.output<typeof publishedModelSchema>;

export const brandFileSchema = z.object({ models: z.array(publishedModelSchema) });
export type BrandFile = z.output<typeof brandFileSchema>;

export function toModel(published: PublishedModel): CatalogueModel {
  const { ratioMin, ratioMax, ...known } = published;
  const { id, kind, maxIndoor, capacityIndex, minConnectedIndex, maxConnectedIndex, priceHt } =
    known;
  const ofIndex = (percent: number | undefined): number | null =>
    percent && capacityIndex ? (percent * capacityIndex) / 100 : null;
  return {
    ...perFigure(() => null),
    reference: id,
    type: kind === 'indoor' ? 'wall' : maxIndoor === 1 ? 'single' : 'multi',
    portMaxIndex: [],
    refusedCombinations: [],
    compatibleIndoor: null,
    refrigerant: null,
    priceKind: 'list',
    tier: 'C',
    sources: [],
    notes: '',
    withdrawn: false,
    ...known,
    minConnectedIndex: minConnectedIndex ?? ofIndex(ratioMin),
    maxConnectedIndex: maxConnectedIndex ?? ofIndex(ratioMax),
    priceHt: eurosToCents(String(priceHt)),
  };
}
