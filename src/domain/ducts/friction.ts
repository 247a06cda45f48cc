import { keysOf } from '../keys';
import type { DuctSection, DuctSize } from './network';
import { FITTINGS, MATERIALS } from './tables';

const DENSITY_KG_M3 = 1.2;
const VISCOSITY_PA_S = 1.81e-5;
const LAMINAR_BELOW = 2300;

export interface Flow {
  velocityMs: number;
  dropPa: number;
}

/** Darcy's factor. Colebrook's equation is solved for 1/√f by Newton's method. */
function frictionFactor(reynolds: number, relativeRoughness: number): number {
  if (reynolds < LAMINAR_BELOW) return 64 / reynolds;
  const slope = 2.51 / reynolds;
  let root = 7;
  for (let step = 1; Math.abs(step) > 1e-7; root -= step) {
    const inner = relativeRoughness / 3.7 + slope * root;
    step = (root + 2 * Math.log10(inner)) / (1 + (2 * slope) / (inner * Math.LN10));
  }
  return 1 / (root * root);
}

export function zetaOf({ fittings, zeta }: DuctSection): number {
  return keysOf(fittings).reduce(
    (total, key) => total + FITTINGS[key].zeta * (fittings[key] ?? 0),
    zeta,
  );
}

/** Null while a side is missing. */
export function flowThrough(
  section: DuctSection,
  size: DuctSize,
  lengthM: number,
  airflowM3h: number,
): Flow | null {
  const round = size.shape === 'round';
  const width = ((round ? size.diameterMm : size.widthMm) ?? 0) / 1000;
  const height = round ? width : (size.heightMm ?? 0) / 1000;
  if (width === 0 || height === 0) return null;
  if (airflowM3h === 0) return { velocityMs: 0, dropPa: 0 };

  const velocityMs = airflowM3h / 3600 / (width * height * (round ? Math.PI / 4 : 1));
  const hydraulicM = (2 * width * height) / (width + height);
  const { roughnessMm, frictionTimes = 1 } = MATERIALS[section.material];
  const factor = frictionFactor(
    (DENSITY_KG_M3 * velocityMs * hydraulicM) / VISCOSITY_PA_S,
    (section.roughnessMm ?? roughnessMm) / 1000 / hydraulicM,
  );
  const resistance = (frictionTimes * factor * lengthM) / hydraulicM + zetaOf(section);
  return { velocityMs, dropPa: (resistance * DENSITY_KG_M3 * velocityMs ** 2) / 2 };
}
