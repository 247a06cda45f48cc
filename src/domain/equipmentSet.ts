export const MAX_SLOTS = 5;

export interface IndoorSlot {
  modelId: string;
  roomId: string | null;
}

/** An outdoor unit with the indoor units that are piped to it. */
export interface OutdoorGroup {
  outdoorId: string;
  indoor: IndoorSlot[];
}

export interface EquipmentSet {
  brand: string;
  groups: OutdoorGroup[];
}
