import type { CatalogueModel } from './catalogueModel';
import type { EquipmentSet } from './equipmentSet';

/** Heating power as a share of that at +7 °C: one manufacturer's curves, defrost included. */
const DERATING = { atMinus7: 0.75, atMinus15: 0.63 };
const MUCH_OVERSIZED = 2;

export type Need = 'heating' | 'cooling' | 'both';

export interface Load {
  id: string;
  lossW: number;
  coolingW: number;
}

/** The share of its rated heating power that an outdoor unit gives at that temperature. */
export function heatingShare({ heatKw, heatKwMinus7 }: CatalogueModel, tempC: number): number {
  const atMinus7 = heatKw && heatKwMinus7 ? heatKwMinus7 / heatKw : DERATING.atMinus7;
  if (tempC >= -7) return atMinus7 + ((1 - atMinus7) * (Math.min(tempC, 7) + 7)) / 14;
  return Math.max(
    0,
    atMinus7 * (1 - ((1 - DERATING.atMinus15 / DERATING.atMinus7) * (-7 - tempC)) / 8),
  );
}

export interface Delivery {
  heatW: number;
  coolW: number;
}

/** What each indoor unit gives when all run: the outdoor unit's power is shared out if they ask for more. */
export function deliveries(
  outdoor: CatalogueModel,
  indoor: readonly CatalogueModel[],
  winterC: number,
): Delivery[] {
  function given(model: CatalogueModel, power: 'heatKw' | 'coolKw'): number {
    const asked = indoor.reduce((total, each) => total + (each[power] ?? 0), 0);
    return asked === 0
      ? 0
      : 1000 * (model[power] ?? 0) * Math.min(1, (outdoor[power] ?? 0) / asked);
  }
  return indoor.map((model) => ({
    heatW: given(model, 'heatKw') * heatingShare(outdoor, winterC),
    coolW: given(model, 'coolKw'),
  }));
}

/** What is given over what is needed, for the worse of the two seasons that count. */
export function coverOf(
  { heatW, coolW }: Delivery,
  { lossW, coolingW }: Omit<Load, 'id'>,
  need: Need,
): number {
  return Math.min(
    need !== 'cooling' && lossW > 0 ? heatW / lossW : Infinity,
    need !== 'heating' && coolingW > 0 ? coolW / coolingW : Infinity,
  );
}

export function wholeLoad(loads: readonly Load[]): Load {
  return loads.reduce(
    (all, { lossW, coolingW }) => ({
      id: '',
      lossW: all.lossW + lossW,
      coolingW: all.coolingW + coolingW,
    }),
    { id: '', lossW: 0, coolingW: 0 },
  );
}

export interface Coverage extends Delivery {
  /** Empty for the whole home. */
  roomId: string;
  cover: number;
  flag: 'undersized' | 'oversized' | null;
}

/** For each room that the set serves. A set whose only unit is ducted and tied to no room serves them all. */
export function coverageOf(
  set: EquipmentSet,
  models: ReadonlyMap<string, CatalogueModel>,
  loads: readonly Load[],
  winterC: number,
  need: Need,
): Coverage[] {
  const given = set.groups.flatMap(({ outdoorId, indoor: slots }) => {
    const outdoor = models.get(outdoorId);
    const indoor = slots.flatMap(({ modelId }) => models.get(modelId) ?? []);
    if (!outdoor || indoor.length < slots.length) return [];
    return deliveries(outdoor, indoor, winterC).map((delivery, slot) => ({
      ...delivery,
      roomId: slots[slot]?.roomId ?? (indoor[slot]?.type === 'ducted' ? '' : null),
    }));
  });
  return [...loads, ...(given.length === 1 && loads.length > 0 ? [wholeLoad(loads)] : [])].flatMap(
    (load) => {
      const own = given.filter(({ roomId }) => roomId === load.id);
      if (own.length === 0) return [];
      const delivery = own.reduce<Delivery>(
        (all, { heatW, coolW }) => ({ heatW: all.heatW + heatW, coolW: all.coolW + coolW }),
        { heatW: 0, coolW: 0 },
      );
      const cover = coverOf(delivery, load, need);
      return [
        {
          ...delivery,
          roomId: load.id,
          cover,
          flag: cover < 1 ? 'undersized' : cover > MUCH_OVERSIZED ? 'oversized' : null,
        },
      ];
    },
  );
}

/** Sorts a slot's models: the smallest that covers the room first, and those that do not last. */
export function misfit(
  outdoor: CatalogueModel,
  model: CatalogueModel,
  load: Load,
  winterC: number,
  need: Need,
): number {
  const [delivery = { heatW: 0, coolW: 0 }] = deliveries(outdoor, [model], winterC);
  const cover = Math.min(coverOf(delivery, load, need), 999);
  return cover >= 1 ? cover : 1001 - cover;
}
