import { getStroke } from 'perfect-freehand';
import type { Point } from '@/domain/geometry';

/** The filled outline of a pen stroke, as the `d` of an SVG path. */
export function strokeOutline(points: Point[], size: number, thinning: number): string {
  const corners = getStroke(points, { size, thinning, last: true });
  return `M${corners.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
}
