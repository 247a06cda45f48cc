import { flowThrough, type Flow } from './friction';
import { isGrille, type DuctNetwork, type Side } from './network';
import type { FixedLoss } from './tables';
import { treeOf, type Branch, type Tree } from './tree';

const FLAGS = ['tooFast', 'unitAirflow'] as const;
export type ProblemKind =
  | (typeof FLAGS)[number]
  | 'noUnit'
  | 'noSupply'
  | 'noPressure'
  | 'overPressure'
  | 'loop'
  | 'deadEnd'
  | 'unconnected'
  | 'mixed'
  | 'noSize'
  | 'noLength'
  | 'noAirflow'
  | 'wrongAirflow';

export type Target = { type: 'section' | 'node'; id: number };

export interface Problem {
  kind: ProblemKind;
  /** Null is the unit's figures. */
  target: Target | null;
}

export interface SectionResult {
  branch: Branch;
  flow: Flow | null;
  /** From the unit to this section's far end. */
  pathPa: number;
  critical: boolean;
}

export interface Analysis {
  /** By section id, for those that the unit reaches. */
  sections: Map<number, SectionResult>;
  airflows: Map<number, number>;
  /** The section that ends at the worst grille of each side. */
  worst: Partial<Record<Side, SectionResult>>;
  fixedLosses: FixedLoss[];
  fixedPa: number;
  totalPa: number;
  /** They block validation. */
  errors: Problem[];
  flags: Problem[];
}

/** The share by which the grilles' sum may differ from the unit's airflow. */
const AIRFLOW_MARGIN = 0.1;

function findProblems(
  { nodes, unit }: DuctNetwork,
  { branches, loops, airflows }: Tree,
  { sections, totalPa }: Pick<Analysis, 'sections' | 'totalPa'>,
): Problem[] {
  const problems: Problem[] = [];
  const note = (kind: ProblemKind, type?: Target['type'], id = 0): void =>
    void problems.push({ kind, target: type ? { type, id } : null });

  if (!nodes.some(({ kind }) => kind === 'unit')) note('noUnit');
  if (!nodes.some(({ kind }) => kind === 'supply')) note('noSupply');
  if (unit.availablePa === null) note('noPressure');
  else if (totalPa > unit.availablePa) {
    const [greatest] = [...sections.values()]
      .filter(({ critical }) => critical)
      .sort((a, b) => (b.flow?.dropPa ?? 0) - (a.flow?.dropPa ?? 0));
    note('overPressure', greatest && 'section', greatest?.branch.section.id);
  }
  for (const { id } of loops) note('loop', 'section', id);

  for (const { branch, flow } of sections.values()) {
    const { section, side, children, lengthM, airflowM3h, limitMs } = branch;
    const here = (kind: ProblemKind): void => note(kind, 'section', section.id);
    if (side === null && children.length === 0 && loops.length === 0) here('deadEnd');
    if (side === 'mixed' && children.every((child) => child.side !== 'mixed')) here('mixed');
    if (!lengthM) here('noLength');
    if (!flow) here('noSize');
    else if (flow.velocityMs > limitMs) here('tooFast');
    if (section.airflowM3h !== null && Math.abs(section.airflowM3h - airflowM3h) > 0.5)
      here('wrongAirflow');
  }

  const reached = new Set(branches.map(({ end }) => end.id));
  let supplied = 0;
  for (const node of nodes) {
    if (node.kind !== 'unit' && !reached.has(node.id)) note('unconnected', 'node', node.id);
    if (isGrille(node) && !airflows.get(node.id)) note('noAirflow', 'node', node.id);
    if (node.kind === 'supply') supplied += airflows.get(node.id) ?? 0;
  }
  if (unit.airflowM3h && supplied && Math.abs(supplied / unit.airflowM3h - 1) > AIRFLOW_MARGIN)
    note('unitAirflow');
  return problems;
}

export function analyse(network: DuctNetwork): Analysis {
  const tree = treeOf(network);
  const sections: Analysis['sections'] = new Map();
  const worst: Analysis['worst'] = {};
  const above = ({ parent }: Branch): SectionResult | undefined =>
    parent ? sections.get(parent.section.id) : undefined;

  for (const branch of tree.branches) {
    const { section, lengthM, airflowM3h, end } = branch;
    const flow = flowThrough(section, section.size, lengthM ?? 0, airflowM3h);
    const pathPa = (above(branch)?.pathPa ?? 0) + (flow?.dropPa ?? 0);
    const result = { branch, flow, pathPa, critical: false };
    sections.set(section.id, result);
    if (isGrille(end) && pathPa > (worst[end.kind]?.pathPa ?? -Infinity)) worst[end.kind] = result;
  }
  for (const last of [worst.supply, worst.return])
    for (let result = last; result; result = above(result.branch)) result.critical = true;

  const fixedLosses: FixedLoss[] = ['supplyGrille', 'plenum', 'filter'];
  if (worst.return) fixedLosses.push('returnGrille');
  const fixedPa = fixedLosses.reduce((total, loss) => total + network.fixedLosses[loss], 0);
  const totalPa = (worst.supply?.pathPa ?? 0) + (worst.return?.pathPa ?? 0) + fixedPa;
  const problems = findProblems(network, tree, { sections, totalPa });
  const isFlag = ({ kind }: Problem): boolean => FLAGS.some((flag) => flag === kind);
  return {
    sections,
    airflows: tree.airflows,
    worst,
    fixedLosses,
    fixedPa,
    totalPa,
    errors: problems.filter((problem) => !isFlag(problem)),
    flags: problems.filter(isFlag),
  };
}

/** What the damper of the grille at this section's end must absorb, or null if it ends at none. */
export function damperPa(
  { worst }: Analysis,
  { branch: { end }, pathPa }: SectionResult,
): number | null {
  return isGrille(end) ? (worst[end.kind]?.pathPa ?? 0) - pathPa : null;
}
