import type { Message } from '@/i18n/message';
import type { CatalogueModel } from './catalogueModel';
import { ruleText } from './compatibilityText';
import { MAX_SLOTS, type EquipmentSet, type OutdoorGroup } from './equipmentSet';

export type Verdict = 'compatible' | 'incompatible' | 'unverified';

type Models = ReadonlyMap<string, CatalogueModel>;

export interface GroupCheck {
  verdict: Verdict;
  /** Each known rule that is broken. */
  broken: Message[];
  /** What the catalogue lacks to settle the matter. */
  unknown: Message[];
  connectedIndex: number;
  outdoorIndex: number | null;
  minIndex: number | null;
  maxIndex: number | null;
}

export interface SetCheck {
  verdict: Verdict;
  groups: GroupCheck[];
  /** Over all outdoor units. Null when one has no index. */
  ratioPct: number | null;
  minPct: number | null;
  maxPct: number | null;
  /** Why the set cannot go on a quote yet, or null when it can. */
  obstacle: Message | null;
}

const text = {
  confirmFirst: {
    en: 'Check this combination in the manufacturer’s manual, then confirm it.',
    fr: 'Vérifiez cette combinaison dans la notice du fabricant, puis confirmez-la.',
  },
};

const total = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);
const largestFirst = (values: readonly number[]): number[] => [...values].sort((a, b) => b - a);

export function slotLimit(outdoor: CatalogueModel): number {
  return Math.min(outdoor.maxIndoor ?? (outdoor.type === 'multi' ? MAX_SLOTS : 1), MAX_SLOTS);
}

/** Whether a slot offers the model. With no list, a multi takes its brand's units that have an index. */
export function acceptsIndoor(outdoor: CatalogueModel, model: CatalogueModel): boolean {
  if (model.kind !== 'indoor') return false;
  if (outdoor.compatibleIndoor) return outdoor.compatibleIndoor.includes(model.id);
  return (
    model.brand === outdoor.brand && (outdoor.type !== 'multi' || model.capacityIndex !== null)
  );
}

function countRules(outdoor: CatalogueModel, count: number): Message[] {
  // An air/water heat pump may be all in one piece.
  const min = outdoor.minIndoor ?? (outdoor.type === 'airWater' ? 0 : 1);
  const max = slotLimit(outdoor);
  if (count < min) return [ruleText.tooFew(outdoor.reference, min)];
  return count > max ? [ruleText.tooMany(outdoor.reference, max)] : [];
}

function sizeRules(
  outdoor: CatalogueModel,
  indexes: readonly number[],
  maxIndex: number | null,
): Message[] {
  const { reference, minConnectedIndex, portMaxIndex, refusedCombinations } = outdoor;
  const broken: Message[] = [];
  const sum = total(indexes);
  const sizes = largestFirst(indexes);
  const ports = largestFirst(portMaxIndex);
  if (maxIndex !== null && sum > maxIndex)
    broken.push(ruleText.overLimit(reference, sum, maxIndex));
  if (minConnectedIndex !== null && sum < minConnectedIndex)
    broken.push(ruleText.underLimit(reference, sum, minConnectedIndex));
  // If the largest unit on the largest port, and so on down, does not fit, no other order does.
  if (sizes.some((size, rank) => size > (ports[rank] ?? Infinity)))
    broken.push(ruleText.ports(reference, portMaxIndex));
  const barred = refusedCombinations.find((each) => largestFirst(each).join() === sizes.join());
  if (barred) broken.push(ruleText.refused(reference, barred));
  return broken;
}

function gaps(
  outdoor: CatalogueModel,
  indoor: readonly CatalogueModel[],
  maxIndex: number | null,
): Message[] {
  const unknown =
    outdoor.compatibleIndoor || indoor.length === 0 ? [] : [ruleText.noList(outdoor.reference)];
  if (outdoor.type !== 'multi') return unknown;
  if (maxIndex === null) unknown.push(ruleText.noLimit(outdoor.reference));
  const unsized = [...new Set(indoor)].filter((model) => model.capacityIndex === null);
  return [...unknown, ...unsized.map((model) => ruleText.noIndex(model.reference))];
}

function pairingRules(outdoor: CatalogueModel, indoor: readonly CatalogueModel[]): Message[] {
  if (outdoor.kind !== 'outdoor') return [ruleText.notOutdoor(outdoor.reference)];
  // An unknown list bars nothing within the brand: that gap makes the verdict amber.
  const barred = (model: CatalogueModel): boolean =>
    outdoor.compatibleIndoor
      ? !acceptsIndoor(outdoor, model)
      : model.kind !== 'indoor' || model.brand !== outdoor.brand;
  return [...new Set(indoor)]
    .filter(barred)
    .map((model) => ruleText.notListed(model.reference, outdoor.reference));
}

export function checkGroup(group: OutdoorGroup, models: Models): GroupCheck {
  const ids = group.indoor.map((slot) => slot.modelId);
  const outdoor = models.get(group.outdoorId);
  const indoor = ids.flatMap((id) => models.get(id) ?? []);
  const indexes = indoor.flatMap((model) => model.capacityIndex ?? []);
  const maxIndex = outdoor?.maxConnectedIndex ?? null;
  const broken = [...new Set([group.outdoorId, ...ids])]
    .filter((id) => !models.has(id))
    .map(ruleText.withdrawn);
  if (outdoor)
    broken.push(
      ...countRules(outdoor, ids.length),
      ...pairingRules(outdoor, indoor),
      ...sizeRules(outdoor, indexes, maxIndex),
    );
  const unknown = outdoor ? gaps(outdoor, indoor, maxIndex) : [];
  return {
    verdict: broken.length > 0 ? 'incompatible' : unknown.length > 0 ? 'unverified' : 'compatible',
    broken,
    unknown,
    connectedIndex: total(indexes),
    outdoorIndex: outdoor?.capacityIndex ?? null,
    minIndex: outdoor?.minConnectedIndex ?? null,
    maxIndex,
  };
}

/** Each outdoor unit must pass alone: the ratio over all of them is only shown. */
export function checkSet(set: EquipmentSet, models: Models): SetCheck {
  const groups = set.groups.map((group) => checkGroup(group, models));
  const broken =
    groups.length === 0 ? ruleText.noOutdoor : groups.flatMap((group) => group.broken)[0];
  const unverified = set.groups.filter((_, rank) => groups[rank]?.verdict === 'unverified');

  function sumOf(figure: `${'connected' | 'outdoor' | 'min' | 'max'}Index`): number | null {
    const known = groups.flatMap((group) => group[figure] ?? []);
    return known.length === groups.length ? total(known) : null;
  }
  const base = sumOf('outdoorIndex');
  const percent = (sum: number | null): number | null =>
    base && sum !== null ? (sum * 100) / base : null;

  return {
    verdict: broken ? 'incompatible' : unverified.length > 0 ? 'unverified' : 'compatible',
    groups,
    ratioPct: percent(sumOf('connectedIndex')),
    minPct: percent(sumOf('minIndex')),
    maxPct: percent(sumOf('maxIndex')),
    obstacle: broken ?? (unverified.every((group) => group.confirmed) ? null : text.confirmFirst),
  };
}
