import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { toModel } from './catalogueFormat';
import { climateAt, USUAL_SITE } from './climate';
import { checkSet } from './compatibility';
import { coverageOf, heatingShare, misfit } from './coverage';
import { newGroup } from './equipmentSet';
import { parseOrRefuse } from './fields';
import { coolingTerms, roomLossW, totalW } from './heatLoss';
import { proposeSystems } from './proposal';
import { chargeOf, leastAreaM2 } from './refrigerant';
import { FIRST_ROOM, roomSchema, typedRoom } from './room';

const model = (id, figures, sellHt = 0) => ({
  ...toModel({ id, brand: 'B', range: 'R', priceHt: 0, proOnly: false, ...figures }),
  price: { sellHt },
});
const wall = { kind: 'wall', lengthM: 4, areaM2: null, uValue: 0.5, behind: 'outside', b: 1 };
const window = { areaM2: 2, uValue: 1.5, within: '0', orientation: 'W', shading: 'curtain' };
const room = {
  ...FIRST_ROOM,
  name: 'Séjour',
  mode: 'advanced',
  areaM2: 20,
  surfaces: [wall],
  windows: [window],
};

test.each([
  ['69100', {}, -10],
  ['20000', { altitudeM: 750 }, -6],
  ['20200', { altitudeM: 2000 }, null],
  ['33000', { situation: 'coast' }, -4],
  ['97400', {}, null],
  ['', {}, null],
])('winter at %s %o is %s', (postcode, site, winterC) => {
  expect(climateAt(postcode, { ...USUAL_SITE, ...site }).winterC).toBe(winterC);
});

test('a window comes out of its wall, which must be large enough for it', () => {
  expect(roomLossW(room, -5)).toBeCloseTo((8 * 0.5 + 2 * 1.5 + 0.34 * 0.5 * 50) * 25);
  const huge = typedRoom({ ...room, windows: [{ ...window, areaM2: 11 }] }, 'fr');
  expect(() => parseOrRefuse(roomSchema(-5), huge)).toThrow(/larger than their wall/);
});

test('cooling adds the envelope, the sun and the people', () => {
  expect(totalW(coolingTerms({ ...room, mode: 'classic', glazing: 'single' }, 32))).toBeCloseTo(
    50 * 6 + 2 * 486 * 0.52 * 0.55 + 125,
  );
});

test('loss never falls as U, area or the temperature difference grows', () => {
  const step = fc.integer({ min: 0, max: 50 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(step, step, step, step, (u, length, area, colder) => {
      const larger = {
        ...room,
        areaM2: 20 + area,
        surfaces: [{ ...wall, uValue: 0.5 + u, lengthM: 4 + length }],
      };
      return roomLossW(larger, -5 - colder) >= roomLossW(room, -5);
    }),
  );
});

test('heating is derated, and R32 sets a least room above 1.84 kg', () => {
  const outdoor = model('O', {
    kind: 'outdoor',
    heatKw: 8,
    refrigerant: 'R32',
    chargeKg: 2,
    prechargedLengthM: 30,
    extraChargeGPerM: 20,
  });
  expect([10, -7, -15].map((tempC) => Number(heatingShare(outdoor, tempC).toFixed(2)))).toEqual([
    1, 0.75, 0.63,
  ]);
  expect(chargeOf(outdoor, 50)).toEqual({ extraKg: 0.4, totalKg: 2.4, tCo2e: 1.62 });
  expect(chargeOf({ ...outdoor, extraChargeGPerM: null }, 50)).toBeNull();
  expect(['console', 'wall'].map((type) => leastAreaM2(outdoor, { type }, 2.4).toFixed(2))).toEqual(
    ['49.02', '5.45'],
  );
  expect(leastAreaM2(outdoor, { type: 'console' }, 1.8)).toBeNull();
});

test('on a small catalogue the proposal is the best of an exhaustive search, and never incompatible', () => {
  const price = fc.integer({ min: 1, max: 900 });
  const indoors = fc.array(fc.tuple(fc.constantFrom(15, 20, 25, 35, 50), price), {
    minLength: 1,
    maxLength: 4,
  });
  const outdoors = fc.array(
    fc.tuple(
      fc.integer({ min: 30, max: 90 }),
      fc.option(fc.integer({ min: 50, max: 130 }), { nil: undefined }),
      price,
    ),
    { minLength: 1, maxLength: 3 },
  );
  const rooms = fc.array(fc.integer({ min: 200, max: 2200 }), { minLength: 2, maxLength: 3 });
  let solved = 0;
  fc.assert(
    fc.property(indoors, outdoors, rooms, (sizes, multis, needs) => {
      const indoor = sizes.map(([size, sell], n) =>
        model(
          `I${n}`,
          { kind: 'indoor', capacityIndex: size, coolKw: size / 10, heatKw: size / 8 },
          sell,
        ),
      );
      const outdoor = multis.map(([size, maxConnectedIndex, sell], n) =>
        model(
          `O${n}`,
          {
            kind: 'outdoor',
            maxIndoor: 3,
            coolKw: size / 10,
            heatKw: size / 8,
            minConnectedIndex: 40,
            maxConnectedIndex,
            compatibleIndoor: indoor.map(({ id }) => id),
          },
          sell,
        ),
      );
      const models = new Map([...indoor, ...outdoor].map((each) => [each.id, each]));
      const loads = needs.map((lossW, n) => ({ id: `room${n}`, lossW, coolingW: lossW * 0.9 }));
      const choices = loads.reduce(
        (partial) => partial.flatMap((chosen) => indoor.map((unit) => [...chosen, unit])),
        [[]],
      );
      const [best] = outdoor
        .flatMap((unit) =>
          choices.map((chosen) => ({
            set: {
              brand: 'B',
              groups: [
                newGroup(
                  unit.id,
                  chosen.map(({ id }, n) => ({ modelId: id, roomId: `room${n}` })),
                ),
              ],
            },
            priceHt: chosen.reduce((total, each) => total + each.price.sellHt, unit.price.sellHt),
          })),
        )
        .filter(
          ({ set }) =>
            checkSet(set, models).verdict !== 'incompatible' &&
            coverageOf(set, models, loads, -7, 'both').every(({ cover }) => cover >= 1),
        )
        .map(({ set, priceHt }) => ({
          priceHt,
          green: checkSet(set, models).verdict === 'compatible',
        }))
        .sort((a, b) => b.green - a.green || a.priceHt - b.priceHt);
      const [proposal] = proposeSystems([...models.values()], {
        loads,
        winterC: -7,
        need: 'both',
        unitType: 'wall',
        maxOutdoor: 1,
        maxIndoor: 3,
      });
      expect(proposal && { priceHt: proposal.priceHt, green: proposal.green }).toEqual(best);
      if (!proposal) return;
      solved++;
      expect(checkSet(proposal.set, models).verdict).not.toBe('incompatible');
    }),
    { numRuns: 300 },
  );
  expect(solved).toBeGreaterThan(100);
});

test('a slot ranks the smallest unit that covers its room first, and a shared unit gets its share', () => {
  const outdoor = model('O', { kind: 'outdoor', coolKw: 4, heatKw: 4 });
  const units = [1, 2, 3, 4].map((kw) =>
    model(`I${kw}`, { kind: 'indoor', coolKw: kw, heatKw: kw }),
  );
  const load = { id: 'a', lossW: 2000, coolingW: 0 };
  const rank = (unit) => misfit(outdoor, unit, load, -7, 'heating');
  expect([...units].sort((a, b) => rank(a) - rank(b)).map(({ id }) => id)).toEqual([
    'I3',
    'I4',
    'I2',
    'I1',
  ]);
  const set = {
    brand: 'B',
    groups: [
      newGroup('O', [
        { modelId: 'I3', roomId: 'a' },
        { modelId: 'I3', roomId: null },
      ]),
    ],
  };
  const models = new Map([outdoor, ...units].map((each) => [each.id, each]));
  expect(coverageOf(set, models, [load], -7, 'heating')).toMatchObject([
    { heatW: 1500, flag: 'undersized' },
  ]);
});
