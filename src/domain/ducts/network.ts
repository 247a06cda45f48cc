import { boxAround, distance, type Box, type Point } from '../geometry';
import { USUAL_LOSSES, type Fitting, type FixedLoss, type Material } from './tables';

export type NodeKind = 'unit' | 'junction' | 'supply' | 'return';
export type Side = 'supply' | 'return';

export interface ServedRoom {
  id: string;
  name: string;
  loadW: number;
}

export interface DuctNode extends Point {
  /** It is also the number in the node's name. */
  id: number;
  kind: NodeKind;
  /** A grille's. Null takes its share of the unit's airflow. */
  airflowM3h: number | null;
  room: ServedRoom | null;
}

export type DuctSize =
  | { shape: 'round'; diameterMm: number | null }
  | { shape: 'rect'; widthMm: number | null; heightMm: number | null };

export interface DuctSection {
  id: number;
  fromId: number;
  toId: number;
  /** Null follows the drawing. */
  lengthM: number | null;
  size: DuctSize;
  /** Automatic sizing leaves it alone. */
  locked: boolean;
  material: Material;
  /** Null is the material's. */
  roughnessMm: number | null;
  /** Only a check: the airflow is the sum of the grilles beyond. */
  airflowM3h: number | null;
  fittings: Partial<Record<Fitting, number>>;
  /** Added to the fittings' own. */
  zeta: number;
}

export interface DuctUnit {
  reference: string;
  availablePa: number | null;
  maxPa: number | null;
  airflowM3h: number | null;
}

/** It is immutable: an edit makes a new one. */
export interface DuctNetwork {
  nodes: readonly DuctNode[];
  sections: readonly DuctSection[];
  /** The drawing is in this picture's pixels. */
  plan: { id: string; width: number; height: number } | null;
  /** Null until a plan's scale is set. */
  pointsPerMetre: number | null;
  unit: DuctUnit;
  fixedLosses: Record<FixedLoss, number>;
}

export const MAX_SECTIONS = 500;
export const GRID_POINTS_PER_METRE = 50;

export const EMPTY_NETWORK: DuctNetwork = {
  nodes: [],
  sections: [],
  plan: null,
  pointsPerMetre: GRID_POINTS_PER_METRE,
  unit: { reference: '', availablePa: null, maxPa: null, airflowM3h: null },
  fixedLosses: USUAL_LOSSES,
};

export const PLAIN_SECTION: Omit<DuctSection, 'id' | 'fromId' | 'toId'> = {
  lengthM: null,
  size: { shape: 'round', diameterMm: 160 },
  locked: false,
  material: 'flexible',
  roughnessMm: null,
  airflowM3h: null,
  fittings: {},
  zeta: 0,
};

export function isGrille(node: DuctNode): node is DuctNode & { kind: Side } {
  return node.kind === 'supply' || node.kind === 'return';
}

/** To the centimetre, or null without a scale. */
export function drawnLengthM(
  { pointsPerMetre }: DuctNetwork,
  from: Point,
  to: Point,
): number | null {
  return pointsPerMetre && Math.round((100 * distance(from, to)) / pointsPerMetre) / 100;
}

/** The plan and every node, or a few metres of an empty grid. */
export function extentOf({ nodes, plan }: DuctNetwork): Box {
  const corners = plan
    ? [
        { x: 0, y: 0 },
        { x: plan.width, y: plan.height },
      ]
    : [];
  return boxAround([...corners, ...nodes], plan ? 0 : 8 * GRID_POINTS_PER_METRE);
}
