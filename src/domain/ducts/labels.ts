// Where the drawing's labels go, in screen pixels: beside what they name, and clear of everything else.
import { formatNumber } from '@/i18n/format';
import type { Language } from '@/i18n/message';
import { FreeSpace } from '../FreeSpace';
import { between, distance, holds, type Box, type Point } from '../geometry';
import type { Analysis, SectionResult, Target } from './analysis';
import { describeSize, sectionName } from './names';
import { isGrille, type DuctNetwork } from './network';

export const LABEL_LINE_PX = 15;
const CHARACTER_PX = 5.7;
/** From the middle of a duct or a node to the edge of its label. */
const GAP_PX = { section: 8, far: 28, node: 21 };
/** A shorter section has no label. */
const LEAST_LENGTH_PX = 52;
const MAX_ROOM_NAME = 14;
/** How far past the view labels are placed, as a share of its size. */
const NEAR = 0.2;
/** Along a section. */
const SHARES = [0.5, 0.7, 0.3];
const ON_TOP = { x: 0, y: 0 };
const AROUND = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
];

interface Placing extends Box {
  words: string;
  /** The point that it names, to which a line leads. */
  toX: number;
  toY: number;
}

export type DuctLabel = Target & Placing;

interface View {
  /** Each node's place on screen. */
  places: ReadonlyMap<number, Point>;
  /** What is in sight. */
  frame: Box;
  language: Language;
}

/** `gap` away from `at` in a direction of length 1, or centred on it without one. */
function placing(words: string, at: Point, away: Point = ON_TOP, gap = 0): Placing {
  const lines = words.split('\n');
  const width = 8 + CHARACTER_PX * Math.max(...lines.map(({ length }) => length));
  const height = 4 + LABEL_LINE_PX * lines.length;
  const reach = gap + (Math.abs(away.x) * width + Math.abs(away.y) * height) / 2;
  const [x, y] = [at.x + away.x * reach - width / 2, at.y + away.y * reach - height / 2];
  return { x, y, width, height, words, toX: at.x, toY: at.y };
}

/** Where a section's figures could go, the best first. */
function* sectionPlacings(
  name: string,
  { branch, flow }: SectionResult,
  [from, to]: [Point, Point],
  language: Language,
): Generator<Placing> {
  if (!flow) return;
  const head = `${name} ${describeSize(branch.section.size)}`;
  const velocity = formatNumber(flow.velocityMs, language, 1, 'm/s');
  const drop = formatNumber(flow.dropPa, language, 1, 'Pa');
  const metres = branch.lengthM ? ` · ${formatNumber(branch.lengthM, language, 1, 'm')}` : '';
  const [wide, narrow] = [
    `${head}${metres}\n${velocity} · ${drop}`,
    `${head}\n${velocity}\n${drop}`,
  ];
  const length = distance(from, to);
  const across = { x: (to.y - from.y) / length, y: (from.x - to.x) / length };
  const sides = [across, { x: -across.x, y: -across.y }];
  // Beside a slanting duct, a wide label would touch it by one corner only.
  const slanting = Math.min(Math.abs(across.x), Math.abs(across.y)) > 0.3;
  for (const words of slanting ? [narrow] : [wide, narrow])
    for (const away of sides)
      for (const share of SHARES)
        yield placing(words, between(from, to, share), away, GAP_PX.section);
  yield placing(narrow, between(from, to));
  for (const away of sides)
    for (const share of SHARES) yield placing(narrow, between(from, to, share), away, GAP_PX.far);
}

export function placeLabels(
  { nodes, sections }: DuctNetwork,
  analysis: Analysis,
  { places, frame, language }: View,
): DuctLabel[] {
  const space = new FreeSpace();
  const labels: DuctLabel[] = [];
  const isNear = (point: Point): boolean => holds(frame, point, NEAR);

  /** One whose subject is in sight must be so too, all of it. */
  function firstFree(tries: Iterable<Placing>, owner?: number): Placing | undefined {
    for (const box of tries) {
      const whole =
        holds(frame, box) && holds(frame, { x: box.x + box.width, y: box.y + box.height });
      if ((whole || !holds(frame, { x: box.toX, y: box.toY })) && space.isFree(box, owner))
        return box;
    }
    return undefined;
  }

  function put(target: Target, box: Placing | undefined): void {
    if (!box) return;
    space.take(box);
    labels.push({ ...target, ...box });
  }

  const ducts = sections.flatMap(({ id, fromId, toId }) => {
    const [from, to] = [places.get(fromId), places.get(toId)];
    return from && to && [from, to, between(from, to)].some(isNear) ? { id, from, to } : [];
  });
  const stops = nodes.flatMap((node) => {
    const at = places.get(node.id);
    return at && isNear(at) ? { node, at } : [];
  });
  for (const { id, from, to } of ducts) space.takeLine(from, to, id);
  for (const { node, at } of stops) {
    const width = node.kind === 'unit' ? 42 : 28;
    space.take({ x: at.x - width / 2, y: at.y - 14, width, height: 28 });
  }

  for (const { node, at } of stops) {
    const airflow = isGrille(node) && analysis.airflows.get(node.id);
    const words = [
      node.room?.name.slice(0, MAX_ROOM_NAME),
      airflow && formatNumber(airflow, language, 0, 'm³/h'),
    ]
      .filter(Boolean)
      .join('\n');
    const tries = words ? AROUND.map((away) => placing(words, at, away, GAP_PX.node)) : [];
    put({ type: 'node', id: node.id }, firstFree(tries));
  }

  const faulty = new Set(
    [...analysis.errors, ...analysis.flags].map(
      ({ target }) => target?.type === 'section' && target.id,
    ),
  );
  for (const { id, from, to } of ducts) {
    if (distance(from, to) < LEAST_LENGTH_PX) continue;
    const name = `${faulty.has(id) ? '! ' : ''}${sectionName(id)}`;
    const result = analysis.sections.get(id);
    const figures = result && firstFree(sectionPlacings(name, result, [from, to], language), id);
    put({ type: 'section', id }, figures ?? placing(name, between(from, to)));
  }
  return labels;
}
