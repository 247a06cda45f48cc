import type { LicenceRequest } from './licence';

export const MAX_SLOTS = 5;

export interface IndoorSlot {
  modelId: string;
  roomId: string | null;
  /** Of the liquid pipe. */
  pipeLengthM?: number | null;
}

/** An outdoor unit with the indoor units that are piped to it. */
export interface OutdoorGroup {
  outdoorId: string;
  indoor: IndoorSlot[];
  /** The installer has checked this very combination in the manual. A change of unit clears it. */
  confirmed: boolean;
}

export interface EquipmentSet {
  brand: string;
  groups: OutdoorGroup[];
}

export function newGroup(outdoorId: string, indoor: IndoorSlot[] = []): OutdoorGroup {
  return { outdoorId, indoor, confirmed: false };
}

export function modelIdsOf({ groups }: EquipmentSet): string[] {
  return groups.flatMap((group) => [group.outdoorId, ...group.indoor.map((slot) => slot.modelId)]);
}

function slotCounts({ groups }: EquipmentSet): number[] {
  return groups.map((group) => group.indoor.length).sort((a, b) => b - a);
}

/** What an edit asks of the licence. Only growth counts, so a lapsed Pro keeps what exists. */
export function licenceNeeds(
  before: EquipmentSet,
  after: EquipmentSet,
  proBrand: boolean,
): LicenceRequest[] {
  const needs: LicenceRequest[] = [];
  if (
    proBrand &&
    (after.brand !== before.brand || modelIdsOf(after).length > modelIdsOf(before).length)
  )
    needs.push({ need: 'proBrand' });
  if (after.groups.length > before.groups.length)
    needs.push({ need: 'outdoorUnits', count: after.groups.length });
  const had = slotCounts(before);
  slotCounts(after).forEach((count, rank) => {
    if (count > (had[rank] ?? 0)) needs.push({ need: 'indoorUnits', count });
  });
  return needs;
}
