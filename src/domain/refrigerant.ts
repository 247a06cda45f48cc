import type { CatalogueModel } from './catalogueModel';
import { numberField, optional } from './fields';
import { tCo2eOf } from './fluids';
import { compact } from './search';

const R32 = { freeBelowKg: 1.84, lowerFlammableKgM3: 0.307 };
const HEIGHT_M: Partial<Record<CatalogueModel['type'], number>> = {
  wall: 1.8,
  cassette: 2.2,
  ducted: 2.2,
};
const FLOOR_HEIGHT_M = 0.6;

export const pipeLengthField = optional(numberField({ decimals: 1, above: 0, max: 200 }), null);

export interface Charge {
  extraKg: number;
  totalKg: number;
  tCo2e: number | null;
}

/** Null when the catalogue lacks a figure that this length of pipe needs. */
export function chargeOf(
  { chargeKg, prechargedLengthM, extraChargeGPerM, refrigerant }: CatalogueModel,
  pipeM: number,
): Charge | null {
  const beyondM =
    pipeM === 0 ? 0 : prechargedLengthM === null ? null : Math.max(0, pipeM - prechargedLengthM);
  if (chargeKg === null || beyondM === null || (beyondM > 0 && extraChargeGPerM === null))
    return null;
  const extraG = beyondM * (extraChargeGPerM ?? 0);
  const chargeG = Math.round(chargeKg * 1000 + extraG);
  return {
    extraKg: extraG / 1000,
    totalKg: chargeG / 1000,
    tCo2e: tCo2eOf({ fluid: refrigerant ?? '', gwp: null, chargeG }),
  };
}

/** The least floor area of a room with this indoor unit, or null where R32's rule sets none. */
export function leastAreaM2(
  outdoor: CatalogueModel,
  indoor: CatalogueModel,
  totalKg: number,
): number | null {
  if (compact(outdoor.refrigerant ?? '') !== 'r32' || totalKg < R32.freeBelowKg) return null;
  return (
    (totalKg /
      (2.5 * R32.lowerFlammableKgM3 ** 1.25 * (HEIGHT_M[indoor.type] ?? FLOOR_HEIGHT_M))) **
    2
  );
}
