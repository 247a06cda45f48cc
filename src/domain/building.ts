import table from './tables/building.json';

export const PERIODS = [
  '<1975',
  '1975-1977',
  '1978-1982',
  '1983-1988',
  '1989-2000',
  '2001-2005',
  '2006-2012',
  '>=2013',
] as const;
export const GLAZINGS = ['single', 'double', 'lowE', 'triple'] as const;
export const VENTILATIONS = ['windows', 'natural', 'extract', 'humidity', 'recovery'] as const;

/** b, by what lies behind a surface: EN 12831's defaults, recalled and unverified. */
export const BEHIND = {
  outside: 1,
  ground: 1,
  attic: 0.9,
  crawlSpace: 0.8,
  garage: 0.6,
  cellar: 0.5,
  unheated: 0.4,
  heated: 0,
};
export type Behind = keyof typeof BEHIND;

/** Classic-mode coefficients in W/m³·K, ventilation included: a trade list, there being no normative one. */
export const G_COEFFICIENTS = [
  { g: 0.22, en: 'Bioclimatic', fr: 'Bioclimatique' },
  { g: 0.3, en: 'Very well insulated', fr: 'Très bien isolé' },
  { g: 0.4, en: 'RE2020', fr: 'RE2020' },
  { g: 0.5, en: 'RT2012', fr: 'RT2012' },
  { g: 0.8, en: 'RT2005', fr: 'RT2005' },
  { g: 0.9, en: 'RT2000', fr: 'RT2000' },
  { g: 1.1, en: '1980s', fr: 'Années 1980' },
  { g: 1.3, en: '1970s', fr: 'Années 1970' },
  { g: 1.5, en: 'Old, thick uninsulated walls', fr: 'Ancien, murs épais non isolés' },
  { g: 1.6, en: '1960s', fr: 'Années 1960' },
  { g: 1.8, en: 'Uninsulated', fr: 'Non isolé' },
  { g: 2.75, en: 'Veranda', fr: 'Véranda' },
];

export const BRIDGE_ALLOWANCE = 0.1;
const INFILTRATION_PER_H = { old: 0.5, tight: 0.1 };

export interface Building {
  period: (typeof PERIODS)[number];
  glazing: (typeof GLAZINGS)[number];
  ventilation: (typeof VENTILATIONS)[number];
}

export function glazingOf({ glazing }: Pick<Building, 'glazing'>): {
  uValue: number;
  solarFactor: number;
} {
  return table.glazing[glazing];
}

export function presetAirChanges({ period, ventilation }: Building, heightM: number): number {
  const infiltration =
    PERIODS.indexOf(period) >= PERIODS.indexOf('2006-2012')
      ? INFILTRATION_PER_H.tight
      : INFILTRATION_PER_H.old;
  return Number((table.ventilationM3hPerM2[ventilation] / heightM + infiltration).toFixed(2));
}

/** `shapeM` is twice the floor's area over its exposed perimeter, on which a floor on the ground depends. */
export function presetU(
  { period }: Building,
  zone: string | null,
  kind: 'wall' | 'roof' | 'floor',
  behind: Behind,
  shapeM: number,
): number {
  const values =
    table.uByPeriod[period][zone?.startsWith('H2') ? 'H2' : zone === 'H3' ? 'H3' : 'H1'];
  if (kind === 'wall') return values.wall;
  if (kind === 'roof') return behind === 'outside' ? values.flatRoof : values.attic;
  if (behind !== 'ground') return values.floor;
  const rows =
    table.groundFloor[
      PERIODS.indexOf(period) >= PERIODS.indexOf('2001-2005') ? 'since2001' : 'before2001'
    ];
  const distance = ([shape = 0, alone = 0]: number[]): number =>
    100 * Math.abs(shape - shapeM) + Math.abs(alone - values.floor);
  return (
    rows.reduce((best, row) => (distance(row) < distance(best) ? row : best))[2] ?? values.floor
  );
}
