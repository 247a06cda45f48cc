// Refrigerants, and how often they must be checked for leaks.
import { z } from 'zod';
import { addMonths, type IsoDate } from './dates';
import { numberField, optional, optionalText } from './fields';
import { compact } from './search';

/** The rows of box 7 of Cerfa 15497*04. */
export type Family = 'HCFC' | 'HFC' | 'HFO';

interface Fluid {
  gwp: number;
  /** A blend of both kinds takes the stricter threshold. A natural fluid has none. */
  families: Family[];
  /** For transport. */
  flammable?: true;
}

const BLEND: Family[] = ['HFC', 'HFO'];

/** As reported for Regulation (EU) 2024/573, in force since 2024-03-11. Blends are computed from their parts. */
const FLUIDS: Record<string, Fluid> = {
  R32: { gwp: 675, families: ['HFC'], flammable: true },
  R410A: { gwp: 2088, families: ['HFC'] },
  R407C: { gwp: 1774, families: ['HFC'] },
  R134a: { gwp: 1430, families: ['HFC'] },
  R404A: { gwp: 3922, families: ['HFC'] },
  R1234yf: { gwp: 0.501, families: ['HFO'], flammable: true },
  R1234ze: { gwp: 1.37, families: ['HFO'] },
  R454B: { gwp: 465, families: BLEND, flammable: true },
  R454C: { gwp: 146, families: BLEND, flammable: true },
  R448A: { gwp: 1386, families: BLEND },
  R449A: { gwp: 1396, families: BLEND },
  R452A: { gwp: 2139, families: BLEND },
  R513A: { gwp: 629.5, families: BLEND },
  R22: { gwp: 1810, families: ['HCFC'] },
  R290: { gwp: 0.02, families: [], flammable: true },
  R744: { gwp: 1, families: [] },
};

/** Where each band starts: in kg, or in tCO2e for HFC. From Cerfa 15497*04, boxes 7 to 9. */
export const BANDS: Record<Family, readonly number[]> = {
  HCFC: [2, 30, 300],
  HFC: [5, 50, 500],
  HFO: [1, 10, 100],
};
const MONTHS = [12, 6, 3];

/** "r-410a" and "410A" are both R410A. A fluid that is not listed stays as typed. */
export function fluidName(typed: string): string {
  const key = compact(typed).replace(/^r?/, 'r');
  return (
    Object.keys(FLUIDS).find((name) => compact(name) === key) ??
    (/^r\d/.test(key) ? key.toUpperCase() : typed)
  );
}

export function knownFluid(typed: string): Fluid | undefined {
  const name = fluidName(typed);
  return Object.hasOwn(FLUIDS, name) ? FLUIDS[name] : undefined;
}

export const fluidField = optionalText(20).transform(fluidName);
export const gwpField = optional(numberField({ decimals: 3, above: 0, max: 30_000 }), null);
export const circuitFields = {
  equipment: optionalText(200),
  serial: optionalText(100),
  fluid: fluidField,
  /** Asked only for a fluid that is not listed, which then counts as an HFC. */
  gwp: gwpField,
  permanentDetection: z.boolean(),
};

export interface Filling {
  fluid: string;
  gwp: number | null;
  chargeG: number | null;
}

/** Cut at the kilogram, not rounded: 4.9996 t must not read as the 5 t threshold. */
export function tCo2eOf({ fluid, gwp, chargeG }: Filling): number | null {
  const potential = knownFluid(fluid)?.gwp ?? gwp;
  return chargeG === null || potential === null
    ? null
    : Math.floor((chargeG * potential) / 1000 + 1e-9) / 1000;
}

export interface LeakRule {
  bands: { family: Family; from: number }[];
  months: number;
  /** Permanent detection doubles the interval, except for HCFC. */
  doubled: boolean;
}

/** Null below every threshold. */
export function leakRuleOf(filling: Filling & { permanentDetection: boolean }): LeakRule | null {
  const ranked = (knownFluid(filling.fluid)?.families ?? ['HFC' as const]).flatMap((family) => {
    const amount = family === 'HFC' ? (tCo2eOf(filling) ?? 0) : (filling.chargeG ?? 0) / 1000;
    const passed = BANDS[family].filter((from) => amount >= from);
    return passed
      .slice(-1)
      .map((from) => ({ family, from, months: MONTHS[passed.length - 1] ?? 0 }));
  });
  if (ranked.length === 0) return null;
  const doubled = filling.permanentDetection && ranked.every(({ family }) => family !== 'HCFC');
  return {
    bands: ranked.map(({ family, from }) => ({ family, from })),
    months: Math.min(...ranked.map(({ months }) => months)) * (doubled ? 2 : 1),
    doubled,
  };
}

/** It runs from the last check, else from commissioning. With neither it is due at once. */
export function nextLeakCheck(
  unit: Filling & {
    permanentDetection: boolean;
    lastCheckOn: IsoDate | null;
    commissionedOn: IsoDate | null;
  },
  today: IsoDate,
): IsoDate | null {
  const rule = leakRuleOf(unit);
  const since = unit.lastCheckOn ?? unit.commissionedOn;
  return rule && (since ? addMonths(since, rule.months) : today);
}
