import { grilleAirflows } from './airflows';
import {
  drawnLengthM,
  isGrille,
  type DuctNetwork,
  type DuctNode,
  type DuctSection,
  type Side,
} from './network';
import { VELOCITY_LIMITS_MS } from './tables';

/** A section seen from the unit, whichever way it was drawn. */
export interface Branch {
  section: DuctSection;
  parent: Branch | null;
  children: Branch[];
  /** The end that is further from the unit. */
  end: DuctNode;
  lengthM: number | null;
  airflowM3h: number;
  /** Of the grilles beyond it: null if there is none, "mixed" if there are both kinds. */
  side: Side | 'mixed' | null;
  limitMs: number;
}

export interface Tree {
  /** Each comes after its parent. */
  branches: Branch[];
  /** The sections that close a loop. */
  loops: DuctSection[];
  airflows: Map<number, number>;
}

export function treeOf(network: DuctNetwork): Tree {
  const airflows = grilleAirflows(network);
  const stops = new Map(
    network.nodes.map((node) => [node.id, { node, sections: [] as DuctSection[], reached: false }]),
  );
  for (const section of network.sections) {
    stops.get(section.fromId)?.sections.push(section);
    stops.get(section.toId)?.sections.push(section);
  }
  const branches: Branch[] = [];
  const loops = new Set<DuctSection>();

  function spread(from: DuctNode, parent: Branch | null): void {
    for (const section of stops.get(from.id)?.sections ?? []) {
      const stop = stops.get(section.fromId === from.id ? section.toId : section.fromId);
      if (!stop || section === parent?.section) continue;
      if (stop.reached || stop.node.kind === 'unit') {
        loops.add(section);
        continue;
      }
      stop.reached = true;
      const end = stop.node;
      const branch: Branch = {
        section,
        parent,
        children: [],
        end,
        lengthM: section.lengthM ?? drawnLengthM(network, from, end),
        airflowM3h: airflows.get(end.id) ?? 0,
        side: isGrille(end) ? end.kind : null,
        limitMs: VELOCITY_LIMITS_MS[isGrille(end) ? 'atGrille' : 'main'],
      };
      parent?.children.push(branch);
      branches.push(branch);
    }
  }

  const unit = network.nodes.find(({ kind }) => kind === 'unit');
  if (unit) spread(unit, null);
  // The array grows as it is read, which makes the walk breadth first.
  for (const branch of branches) spread(branch.end, branch);
  for (const { parent, airflowM3h, side } of [...branches].reverse()) {
    if (!parent) continue;
    parent.airflowM3h += airflowM3h;
    if (side) parent.side = parent.side === null || parent.side === side ? side : 'mixed';
  }
  return { branches, loops: [...loops], airflows };
}
