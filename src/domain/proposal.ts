import type { ModelType, PricedModel } from './catalogueModel';
import { acceptsIndoor, checkGroup, slotLimit } from './compatibility';
import { coverOf, deliveries, heatingShare, wholeLoad, type Load, type Need } from './coverage';
import { newGroup, type EquipmentSet, type OutdoorGroup } from './equipmentSet';
import { cents, type Cents } from './money';

export interface Brief {
  loads: readonly Load[];
  winterC: number;
  need: Need;
  unitType: ModelType;
  /** What the licence allows. */
  maxOutdoor: number;
  maxIndoor: number;
}

export interface Proposal {
  set: EquipmentSet;
  priceHt: Cents;
  green: boolean;
}

interface Option {
  groups: OutdoorGroup[];
  price: number;
  green: boolean;
}

type Models = ReadonlyMap<string, PricedModel>;

function isBetter(green: boolean, price: number, best: Option | null): boolean {
  return !best || (green === best.green ? price < best.price : green);
}

/** The best way to serve these loads from one outdoor unit, if it beats `toBeat`; else `toBeat`. */
function bestOn(
  outdoor: PricedModel,
  indoor: readonly PricedModel[],
  loads: readonly Load[],
  brief: Brief,
  models: Models,
  toBeat: Option | null,
): Option | null {
  const { winterC, need } = brief;
  const share = heatingShare(outdoor, winterC);
  const alone = (model: PricedModel, load: Load): number =>
    coverOf(
      { heatW: 1000 * (model.heatKw ?? 0) * share, coolW: 1000 * (model.coolKw ?? 0) },
      load,
      need,
    );
  if (
    loads.length > slotLimit(outdoor) ||
    loads.length < (outdoor.minIndoor ?? 1) ||
    alone(outdoor, wholeLoad(loads)) < 1
  )
    return toBeat;

  // Of units with the same figures, only the cheapest can win. `indoor` comes cheapest first.
  const seen = new Set<string>();
  const distinct = indoor.filter((model) => {
    const figures = `${model.capacityIndex} ${model.coolKw} ${model.heatKw}`;
    return !seen.has(figures) && acceptsIndoor(outdoor, model) && seen.add(figures);
  });
  const candidates = loads.map((load) => distinct.filter((model) => alone(model, load) >= 1));
  const cheapest = candidates.map(([first]) => first?.price.sellHt ?? Infinity);
  const mayBeGreen =
    outdoor.compatibleIndoor !== null &&
    (outdoor.type !== 'multi' || outdoor.maxConnectedIndex !== null);
  let best = toBeat;

  // Adding a unit never gives the others more, so a choice that fails part-way is dropped.
  function extend(chosen: PricedModel[], price: number, index: number): void {
    const floor = cheapest.slice(chosen.length).reduce((total, each) => total + each, price);
    if (
      floor === Infinity ||
      index > (outdoor.maxConnectedIndex ?? Infinity) ||
      !isBetter(mayBeGreen, floor, best)
    )
      return;
    if (
      deliveries(outdoor, chosen, winterC).some(
        (given, room) => coverOf(given, loads[room] ?? wholeLoad([]), need) < 1,
      )
    )
      return;
    const next = candidates[chosen.length];
    if (next)
      return next.forEach((model) =>
        extend([...chosen, model], price + model.price.sellHt, index + (model.capacityIndex ?? 0)),
      );
    const group = newGroup(
      outdoor.id,
      chosen.map(({ id }, room) => ({ modelId: id, roomId: loads[room]?.id || null })),
    );
    const { verdict } = checkGroup(group, models);
    if (verdict !== 'incompatible' && isBetter(verdict === 'compatible', price, best))
      best = { groups: [group], price, green: verdict === 'compatible' };
  }
  extend([], outdoor.price.sellHt, 0);
  return best;
}

function bestOfBrand(own: readonly PricedModel[], brief: Brief, models: Models): Option | null {
  const { loads, unitType } = brief;
  const indoor = own.filter(({ type }) => type === unitType);
  const serve = (type: ModelType, served: readonly Load[], toBeat: Option | null): Option | null =>
    own.reduce(
      (best, outdoor) =>
        outdoor.type === type ? bestOn(outdoor, indoor, served, brief, models, best) : best,
      toBeat,
    );
  if (unitType === 'ducted') return serve('single', [wholeLoad(loads)], null);
  const each =
    loads.length <= brief.maxOutdoor
      ? loads.flatMap((load) => serve('single', [load], null) ?? [])
      : [];
  const singles =
    each.length === loads.length
      ? {
          groups: each.flatMap(({ groups }) => groups),
          price: each.reduce((total, { price }) => total + price, 0),
          green: each.every(({ green }) => green),
        }
      : null;
  return loads.length <= brief.maxIndoor ? serve('multi', loads, singles) : singles;
}

/** Each brand's cheapest system that covers every room and breaks no rule. Green ones come first. */
export function proposeSystems(offered: readonly PricedModel[], brief: Brief): Proposal[] {
  if (brief.loads.length === 0) return [];
  const models = new Map(offered.map((model) => [model.id, model]));
  const brands = new Map<string, PricedModel[]>(offered.map(({ brand }) => [brand, []]));
  for (const model of [...offered].sort((a, b) => a.price.sellHt - b.price.sellHt))
    brands.get(model.brand)?.push(model);
  return [...brands]
    .flatMap(([brand, own]) => {
      const best = bestOfBrand(own, brief, models);
      return best
        ? [{ set: { brand, groups: best.groups }, priceHt: cents(best.price), green: best.green }]
        : [];
    })
    .sort((a, b) => Number(b.green) - Number(a.green) || a.priceHt - b.priceHt);
}
