import { between, distance, shareAlong, type Point } from '../geometry';
import { Refusal } from '../refusal';
import type { Target } from './analysis';
import {
  GRID_POINTS_PER_METRE,
  MAX_SECTIONS,
  PLAIN_SECTION,
  type DuctNetwork,
  type DuctNode,
  type DuctSection,
  type NodeKind,
  type ServedRoom,
} from './network';

const text = {
  full: {
    en: `A network has ${MAX_SECTIONS} sections or points at most. Start another for the next unit.`,
    fr: `Un réseau compte ${MAX_SECTIONS} tronçons ou points au plus. Créez-en un autre pour l’unité suivante.`,
  },
};

function nextId(items: readonly { id: number }[]): number {
  if (items.length >= MAX_SECTIONS) throw new Refusal(text.full);
  return items.reduce((last, { id }) => Math.max(last, id), 0) + 1;
}

export function withNode(
  network: DuctNetwork,
  id: number,
  changes: Partial<DuctNode>,
): DuctNetwork {
  return {
    ...network,
    nodes: network.nodes.map((node) => (node.id === id ? { ...node, ...changes } : node)),
  };
}

export function withSection(
  network: DuctNetwork,
  id: number,
  changes: Partial<DuctSection>,
): DuctNetwork {
  return {
    ...network,
    sections: network.sections.map((section) =>
      section.id === id ? { ...section, ...changes } : section,
    ),
  };
}

/** The unit is number 0, and there is one: placing it again moves it. */
export function place(
  network: DuctNetwork,
  kind: NodeKind,
  { x, y }: Point,
): [DuctNetwork, id: number] {
  const id = kind === 'unit' ? 0 : nextId(network.nodes);
  const others = network.nodes.filter((node) => node.id !== id);
  return [{ ...network, nodes: [...others, { id, kind, x, y, airflowM3h: null, room: null }] }, id];
}

/** The new section takes the material and the size of the last one. */
export function link(network: DuctNetwork, fromId: number, toId: number): DuctNetwork {
  const { sections } = network;
  const ends = [fromId, toId];
  if (
    fromId === toId ||
    sections.some((each) => ends.includes(each.fromId) && ends.includes(each.toId))
  )
    return network;
  const { material, size } = sections.at(-1) ?? PLAIN_SECTION;
  return {
    ...network,
    sections: [
      ...sections,
      { ...PLAIN_SECTION, material, size, id: nextId(sections), fromId, toId },
    ],
  };
}

function endsOf({ nodes }: DuctNetwork, { fromId, toId }: DuctSection): [Point, Point] {
  const at = (id: number): Point => nodes.find((node) => node.id === id) ?? { x: 0, y: 0 };
  return [at(fromId), at(toId)];
}

/** Cuts a section with a junction. A typed length is shared between the halves. */
export function split(
  network: DuctNetwork,
  section: DuctSection,
  near: Point,
): [DuctNetwork, id: number] {
  const [from, to] = endsOf(network, section);
  const share = shareAlong(from, to, near);
  const [placed, id] = place(network, 'junction', between(from, to, share));
  const { lengthM } = section;
  const part = (of: number): number | null => lengthM && Math.round(100 * lengthM * of) / 100;
  const rest = {
    ...section,
    id: nextId(network.sections),
    fromId: id,
    lengthM: part(1 - share),
    fittings: {},
    zeta: 0,
  };
  const { sections } = withSection(placed, section.id, { toId: id, lengthM: part(share) });
  return [{ ...placed, sections: [...sections, rest] }, id];
}

/** A node takes its sections with it. */
export function remove(network: DuctNetwork, { type, id }: Target): DuctNetwork {
  return {
    ...network,
    nodes: network.nodes.filter((node) => type !== 'node' || node.id !== id),
    sections: network.sections.filter((each) =>
      type === 'node' ? each.fromId !== id && each.toId !== id : each.id !== id,
    ),
  };
}

/** A plan has no scale until one is set. */
export function withPlan(network: DuctNetwork, plan: DuctNetwork['plan']): DuctNetwork {
  return {
    ...network,
    plan: plan && { id: plan.id, width: plan.width, height: plan.height },
    pointsPerMetre: plan ? null : (network.pointsPerMetre ?? GRID_POINTS_PER_METRE),
  };
}

/** Brings each grille's room up to date. One that was deleted is dropped. */
export function withRooms(network: DuctNetwork, rooms: readonly ServedRoom[]): DuctNetwork {
  return {
    ...network,
    nodes: network.nodes.map((node) => ({
      ...node,
      room: rooms.find(({ id }) => id === node.room?.id) ?? null,
    })),
  };
}

/** Forgets the typed airflows, so that every grille takes its share by its room's load. */
export function shareByLoads(network: DuctNetwork): DuctNetwork {
  return { ...network, nodes: network.nodes.map((node) => ({ ...node, airflowM3h: null })) };
}

export function withMaterial(
  network: DuctNetwork,
  { material, roughnessMm }: DuctSection,
): DuctNetwork {
  return {
    ...network,
    sections: network.sections.map((section) => ({ ...section, material, roughnessMm })),
  };
}

export function neighboursOf({ nodes, sections }: DuctNetwork, id: number): DuctNode[] {
  const ids = sections.flatMap(({ fromId, toId }) =>
    fromId === id ? toId : toId === id ? fromId : [],
  );
  return nodes.filter((node) => ids.includes(node.id));
}

function nearest<Item>(
  items: readonly Item[],
  reach: number,
  gapOf: (item: Item) => number,
): Item | undefined {
  return items
    .map((item) => ({ item, gap: gapOf(item) }))
    .filter(({ gap }) => gap <= reach)
    .sort((a, b) => a.gap - b.gap)[0]?.item;
}

/** Makes a duct that is nearly level or upright exactly so. */
export function inLineWith(others: readonly Point[], point: Point, reach: number): Point {
  const along = (axis: keyof Point): number =>
    (nearest(others, reach, (other) => Math.abs(other[axis] - point[axis])) ?? point)[axis];
  return { x: along('x'), y: along('y') };
}

export function nodeAt({ nodes }: DuctNetwork, point: Point, reach: number): DuctNode | undefined {
  return nearest(nodes, reach, (node) => distance(node, point));
}

export function sectionAt(
  network: DuctNetwork,
  point: Point,
  reach: number,
): DuctSection | undefined {
  return nearest(network.sections, reach, (section) => {
    const [from, to] = endsOf(network, section);
    return distance(point, between(from, to, shareAlong(from, to, point)));
  });
}
