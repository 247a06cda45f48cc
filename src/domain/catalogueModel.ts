import type { Cents } from './money';

export const OUTDOOR_TYPES = ['single', 'multi', 'airWater'] as const;
export const INDOOR_TYPES = [
  'wall',
  'cassette',
  'ducted',
  'console',
  'floor',
  'hydraulic',
] as const;
export type ModelType = (typeof OUTDOOR_TYPES)[number] | (typeof INDOOR_TYPES)[number];

/** A unit of the catalogue. A figure that its source does not give is null, never a guess. */
export interface CatalogueModel {
  id: string;
  brand: string;
  range: string;
  reference: string;
  kind: 'outdoor' | 'indoor';
  type: ModelType;
  coolKw: number | null;
  /** At +7 °C. */
  heatKw: number | null;
  heatKwMinus7: number | null;
  /** The size class, in the brand's own unit. An outdoor unit's is what the ratio divides by. */
  capacityIndex: number | null;
  minIndoor: number | null;
  maxIndoor: number | null;
  /** Limits on the sum of the indoor units' indexes. */
  minConnectedIndex: number | null;
  maxConnectedIndex: number | null;
  /** The largest index that each port takes. */
  portMaxIndex: number[];
  /** Combinations of indexes that pass the sum, but that the manufacturer bars. */
  refusedCombinations: number[][];
  /** Ids of an outdoor unit's compatible indoor units, or null when the list is unknown. */
  compatibleIndoor: string[] | null;
  /** The factory setting. */
  staticPressurePa: number | null;
  staticPressureMaxPa: number | null;
  airflowM3h: number | null;
  refrigerant: string | null;
  chargeKg: number | null;
  prechargedLengthM: number | null;
  extraChargeGPerM: number | null;
  seer: number | null;
  scop: number | null;
  priceHt: Cents;
  /** `estimate` and `observed` are indicative purchase costs; `list` is a published selling price. */
  priceKind: 'estimate' | 'observed' | 'list';
  proOnly: boolean;
  /** A: the manufacturer's own document. B: a third party citing one. C: to be checked. */
  tier: 'A' | 'B' | 'C';
  sources: string[];
  notes: string;
  /** No longer on offer, but still readable in the projects that use it. */
  withdrawn: boolean;
}

export interface ModelPrice {
  sellHt: Cents;
  costHt: Cents | null;
  indicative: boolean;
}

/** A model with the price that this installer sells it at. */
export interface PricedModel extends CatalogueModel {
  price: ModelPrice;
  /** Added by the installer. */
  own: boolean;
}

export interface Catalogue {
  version: string;
  brands: readonly { name: string; proOnly: boolean }[];
  /** The models on offer. */
  models: readonly PricedModel[];
  byId: ReadonlyMap<string, PricedModel>;
}
