import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refusal } from '../refusal';
import { analyse, damperPa } from './analysis';
import { autoSize, raiseAndSize } from './autoSize';
import {
  inLineWith,
  link,
  place,
  remove,
  shareByLoads,
  split,
  withNode,
  withRooms,
  withSection,
} from './editing';
import { placeLabels } from './labels';
import { EMPTY_NETWORK, isGrille, type DuctNetwork } from './network';
import { partsOf } from './parts';
import { ROUND_SIZES_MM } from './tables';

const unit = { reference: '', availablePa: 80, maxPa: null, airflowM3h: 600 };

/** Each step is a node's kind, the node that it hangs from, and its place in metres. */
function draw(...steps): DuctNetwork {
  let [network] = place({ ...EMPTY_NETWORK, unit }, 'unit', { x: 0, y: 0 });
  for (const [kind, from, x, y] of steps) {
    const [placed, id] = place(network, kind, { x: x * 50, y: y * 50 });
    network = link(placed, from, id);
  }
  return network;
}

const fork = draw(['junction', 0, 3, 0], ['supply', 1, 3, 4], ['supply', 1, 5, 0]);
const errorsOf = (network) =>
  analyse(network).errors.map(({ kind, target }) => `${kind} ${target?.id ?? ''}`.trim());

const trees = fc
  .record({
    nodes: fc.array(
      fc.record({
        parent: fc.nat(),
        length: fc.integer({ min: 1, max: 15 }),
        airflow: fc.integer({ min: 20, max: 300 }),
        backwards: fc.boolean(),
        side: fc.constantFrom('supply', 'supply', 'return'),
        zeta: fc.nat(3),
      }),
      { minLength: 1, maxLength: 30 },
    ),
    availablePa: fc.integer({ min: 45, max: 150 }),
  })
  .map(({ nodes, availablePa }) => {
    const parents = nodes.map(({ parent }, rank) => parent % (rank + 1));
    const sideOf = (id) =>
      parents[id - 1] > 0 ? sideOf(parents[id - 1]) : id === 1 ? 'supply' : nodes[id - 1].side;
    let network = draw(
      ...nodes.map((_, rank) => [
        parents.includes(rank + 1) ? 'junction' : sideOf(rank + 1),
        parents[rank],
        1,
        1,
      ]),
    );
    nodes.forEach(({ length, airflow, backwards, zeta }, rank) => {
      const id = rank + 1;
      network = withSection(withNode(network, id, { airflowM3h: airflow }), id, {
        lengthM: length,
        zeta,
        ...(backwards && { fromId: id, toId: parents[rank] }),
      });
    });
    return { ...network, unit: { ...unit, availablePa } };
  });

test('flow is conserved at every node, whichever way its sections were drawn', () => {
  fc.assert(
    fc.property(trees, (network) => {
      const branches = [...analyse(network).sections.values()].map(({ branch }) => branch);
      const total = (list) => list.reduce((sum, { airflowM3h }) => sum + airflowM3h, 0);
      for (const { airflowM3h, end, children } of branches)
        expect(airflowM3h).toBe(isGrille(end) ? end.airflowM3h : total(children));
      expect(total(branches.filter(({ parent }) => !parent))).toBe(
        total(network.nodes.filter(isGrille)),
      );
    }),
  );
});

test('an auto-sized network validates, and no section can go one size down', () => {
  fc.assert(
    fc.property(trees, (network) => {
      const sized = autoSize(network);
      const fails = (tried) => {
        const { errors, flags } = analyse(tried);
        return errors.length > 0 || flags.some(({ kind }) => kind === 'tooFast');
      };
      expect(fails(sized)).toBe(false);
      for (const { id, size } of sized.sections) {
        const diameterMm = ROUND_SIZES_MM[ROUND_SIZES_MM.indexOf(size.diameterMm) - 1];
        if (diameterMm)
          expect(fails(withSection(sized, id, { size: { shape: 'round', diameterMm } }))).toBe(
            true,
          );
      }
    }),
  );
});

test('sizing keeps locked sizes and a rectangle’s height, and says when nothing fits', () => {
  const size = { shape: 'round', diameterMm: 315 } as const;
  const mixed = withSection(withSection(fork, 2, { size, locked: true }), 1, {
    size: { shape: 'rect', widthMm: null, heightMm: 150 },
  });
  // 600 m³/h under 5 m/s needs 0.0333 m², and 300 m³/h under 3 m/s needs Ø188.
  expect(autoSize(mixed).sections.map((section) => section.size)).toEqual([
    { shape: 'rect', widthMm: 250, heightMm: 150 },
    size,
    { shape: 'round', diameterMm: 200 },
  ]);
  expect(() => autoSize({ ...fork, unit: { ...unit, availablePa: 30 } })).toThrow(
    /No standard sizes fit.*36\sPa/,
  );
  expect(() => autoSize(link(fork, 2, 3))).toThrow(/closes a loop/);
});

test('a unit is raised to the first step that is enough, and never past its maximum', () => {
  const raised = (maxPa) => raiseAndSize({ ...fork, unit: { ...unit, availablePa: 30, maxPa } });
  expect([150, 38].map((maxPa) => raised(maxPa).unit.availablePa)).toEqual([50, 38]);
  expect(errorsOf(raised(38))).toEqual([]);
  expect([raised(null), raised(30)]).toEqual([null, null]);
  expect(() => raised(34)).toThrow('No standard sizes fit');
});

test('each error names its place', () => {
  const roomy = autoSize(fork);
  expect(errorsOf(roomy)).toEqual([]);
  expect(errorsOf(EMPTY_NETWORK)).toEqual(['noUnit', 'noSupply', 'noPressure']);
  expect(errorsOf(link(roomy, 2, 3))).toEqual(['loop 4']);
  expect(errorsOf(withNode(roomy, 3, { kind: 'junction' }))).toContain('deadEnd 3');
  expect(errorsOf(remove(roomy, { type: 'section', id: 3 }))).toEqual(['unconnected 3']);
  expect(errorsOf(withNode(roomy, 3, { kind: 'return' }))).toContain('mixed 1');
  expect(errorsOf(withSection(roomy, 2, { size: { shape: 'round', diameterMm: null } }))).toEqual([
    'noSize 2',
  ]);
  expect(errorsOf(withSection(roomy, 1, { airflowM3h: 500 }))).toEqual(['wrongAirflow 1']);
  expect(errorsOf(withSection(roomy, 1, { airflowM3h: 600 }))).toEqual([]);
  expect(errorsOf({ ...roomy, pointsPerMetre: null })).toEqual([
    'noLength 1',
    'noLength 2',
    'noLength 3',
  ]);
  expect(errorsOf({ ...roomy, unit: { ...unit, airflowM3h: null } })).toEqual([
    'noAirflow 2',
    'noAirflow 3',
  ]);
});

test('the limit is 3 m/s at a grille and 5 m/s elsewhere', () => {
  const at = (diameters) =>
    analyse(
      diameters.reduce(
        (network, diameterMm, rank) =>
          withSection(network, rank + 1, { size: { shape: 'round', diameterMm } }),
        fork,
      ),
    ).flags.map(({ target }) => target.id);
  expect(at([207, 189, 189])).toEqual([]);
  expect(at([205, 187, 189])).toEqual([1, 2]);
});

test('the critical path adds the worst supply, the worst return and the fixed losses', () => {
  const [placed, id] = place(fork, 'return', { x: -100, y: 0 });
  const analysis = analyse(link(placed, 0, id));
  const drop = (section) => analysis.sections.get(section).flow.dropPa;
  expect(analysis.airflows.get(id)).toBe(600);
  expect(analysis.totalPa).toBeCloseTo(drop(1) + drop(2) + drop(4) + 10 + 10 + 15 + 8);
  expect([1, 2, 3, 4].map((each) => analysis.sections.get(each).critical)).toEqual([
    true,
    true,
    false,
    true,
  ]);
  expect(damperPa(analysis, analysis.sections.get(3))).toBeCloseTo(drop(2) - drop(3));
});

test('the airflow is shared by room loads, less what is typed', () => {
  const rooms = [
    { id: 'a', name: 'Séjour', loadW: 2000 },
    { id: 'b', name: 'Chambre', loadW: 500 },
  ];
  let network = draw(['supply', 0, 1, 0], ['supply', 0, 2, 0], ['supply', 0, 3, 0]);
  [0, 0, 1].forEach((room, rank) => (network = withNode(network, rank + 1, { room: rooms[room] })));
  const airflows = (tried) => [1, 2, 3].map((id) => analyse(tried).airflows.get(id));
  expect(airflows(network)).toEqual([240, 240, 120]);
  const typed = withNode(network, 3, { airflowM3h: 200 });
  expect(airflows(typed)).toEqual([200, 200, 200]);
  expect(
    airflows(shareByLoads(withRooms(typed, [rooms[0], { ...rooms[1], loadW: 4000 }]))),
  ).toEqual([100, 100, 400]);
});

test('cutting a section keeps its length, and the parts add up by size', () => {
  const typed = withSection(fork, 2, { lengthM: 6.04, fittings: { bend90: 2, flexibleBend: 1 } });
  const [cut] = split(typed, typed.sections[1], { x: 160, y: 50 });
  expect(cut.sections.map(({ lengthM }) => lengthM)).toEqual([null, 1.51, null, 4.53]);
  expect(partsOf(analyse(cut))).toEqual([
    { label: 'Gaine Ø160, souple', unit: 'm', qty: '11.1' },
    { label: 'Coude embouti 90° Ø160', unit: 'u', qty: '2' },
    { label: 'Bouche de soufflage Ø160', unit: 'u', qty: '2' },
    { label: 'Plénum de soufflage, 1 piquage', unit: 'u', qty: '1' },
  ]);
});

test('a network past the size limit is refused', () => {
  expect(() => draw(...Array.from({ length: 500 }, (_, n) => ['supply', 0, n, 1]))).toThrow(
    Refusal,
  );
});

const labelsOf = (network) =>
  placeLabels(network, analyse(network), {
    places: new Map(network.nodes.map((node) => [node.id, node])),
    frame: { x: -60, y: -100, width: 480, height: 480 },
    language: 'fr',
  });

test('a label gives size, length, velocity and drop where there is room', () => {
  expect(
    labelsOf(autoSize(fork)).find(({ type, id }) => type === 'section' && id === 2).words,
  ).toMatch(/^T2 Ø200 · 4\sm\n2,7\sm\/s · 2,7\sPa$/);
});

test('figures cover no node and no other figures', () => {
  const spot = fc.tuple(fc.nat(), fc.nat(70), fc.nat(70));
  const overlap = (a, b) =>
    a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
  fc.assert(
    fc.property(fc.array(spot, { maxLength: 15 }), (spots) => {
      const network = draw(
        ...spots.map(([from, x, y], rank) => ['supply', from % (rank + 1), x / 10, y / 10]),
      );
      const figures = labelsOf(network).filter(({ words }) => words.includes('/'));
      const stops = network.nodes.map(({ x, y }) => ({
        x: x - 14,
        y: y - 14,
        width: 28,
        height: 28,
      }));
      for (const label of figures)
        expect([...figures, ...stops].filter((other) => overlap(label, other))).toEqual([label]);
    }),
  );
});

test('a point within reach of being in line with another goes there', () => {
  const others = [
    { x: 0, y: 0 },
    { x: 100, y: 50 },
  ];
  expect(inLineWith(others, { x: 93, y: 6 }, 10)).toEqual({ x: 100, y: 0 });
  expect(inLineWith(others, { x: 89, y: 11 }, 10)).toEqual({ x: 89, y: 11 });
});
