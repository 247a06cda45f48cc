import { z } from 'zod';
import { because, numberField, optional } from '../fields';
import { keysOf } from '../keys';
import type { DuctSize } from './network';
import { FITTINGS, MATERIALS } from './tables';

const text = {
  aboveMax: {
    en: 'This is above the unit’s maximum.',
    fr: 'Cette pression dépasse le maximum de l’unité.',
  },
};

const sideField = optional(numberField({ decimals: 1, min: 40, max: 5000 }), null);
const pressureField = optional(numberField({ decimals: 2, above: 0, max: 100_000 }), null);
const lossField = optional(numberField({ decimals: 1, min: 0, max: 1000 }), 0);
export const airflowField = optional(numberField({ decimals: 2, above: 0, max: 100_000 }), null);
export const lengthField = numberField({ decimals: 3, above: 0, max: 1000 });

export const sectionSchema = z
  .object({
    lengthM: optional(lengthField, null),
    shape: z.enum(['round', 'rect']),
    diameterMm: sideField,
    widthMm: sideField,
    heightMm: sideField,
    locked: z.boolean(),
    material: z.enum(keysOf(MATERIALS)),
    roughnessMm: optional(numberField({ decimals: 6, min: 0, max: 10 }), null),
    airflowM3h: airflowField,
    fittings: z.partialRecord(z.enum(keysOf(FITTINGS)), z.number()),
    zeta: optional(numberField({ decimals: 6, min: 0, max: 1000 }), 0),
  })
  .transform(({ shape, diameterMm, widthMm, heightMm, ...rest }) => {
    const size: DuctSize = shape === 'round' ? { shape, diameterMm } : { shape, widthMm, heightMm };
    return { ...rest, size };
  });

export const unitSchema = z.object({
  unit: z
    .object({
      reference: z.string(),
      availablePa: pressureField,
      maxPa: pressureField,
      airflowM3h: airflowField,
    })
    .refine(
      ({ availablePa, maxPa }) => (availablePa ?? 0) <= (maxPa ?? Infinity),
      because(text.aboveMax, 'availablePa'),
    ),
  fixedLosses: z.object({
    supplyGrille: lossField,
    plenum: lossField,
    filter: lossField,
    returnGrille: lossField,
  }),
});
