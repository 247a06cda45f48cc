import type { Message } from '@/i18n/message';
import { glazingOf } from './building';
import { grossAreaM2, openingsM2, type Room } from './room';
import { SHADING_FACTORS, SUN_W_M2 } from './sun';

/** Air's heat capacity, in Wh/m³·K. */
const AIR = 0.34;
export const SUMMER_INDOOR_C = 26;
const SUNLIT_K = { wall: 4, roof: 10 };
const PERSON_W = 125;

export const TERM_NAMES = {
  whole: { en: 'Walls, roof and air', fr: 'Parois et air' },
  wall: { en: 'Walls', fr: 'Murs' },
  window: { en: 'Windows', fr: 'Fenêtres' },
  door: { en: 'Doors', fr: 'Portes' },
  roof: { en: 'Roof', fr: 'Toiture' },
  floor: { en: 'Floor', fr: 'Plancher' },
  bridges: { en: 'Thermal bridges', fr: 'Ponts thermiques' },
  air: { en: 'Air change', fr: 'Renouvellement d’air' },
  sun: { en: 'Sun', fr: 'Soleil' },
  people: { en: 'People', fr: 'Occupants' },
  appliances: { en: 'Appliances', fr: 'Appareils' },
} satisfies Record<string, Message>;

export interface Term {
  name: keyof typeof TERM_NAMES;
  watts: number;
}

/** W/K through each part of a room, with the kelvins that summer sun adds to it. */
function conductances(room: Room): { name: Term['name']; perK: number; sunlitK: number }[] {
  const volume = room.areaM2 * room.heightM;
  if (room.mode === 'classic') return [{ name: 'whole', perK: volume * room.coefWm3K, sunlitK: 0 }];
  const parts = [
    ...room.surfaces.map((surface, rank) => ({
      ...surface,
      area: grossAreaM2(surface, room) - openingsM2(room, rank),
      sunlitK:
        surface.kind === 'roof' || (surface.kind === 'wall' && surface.behind === 'outside')
          ? SUNLIT_K[surface.kind]
          : 0,
    })),
    ...room.windows.map(({ areaM2, uValue, within }) => ({
      kind: 'window' as const,
      area: areaM2,
      uValue,
      sunlitK: 0,
      b: within === '' ? 1 : (room.surfaces[Number(within)]?.b ?? 1),
    })),
  ];
  return [
    ...parts.flatMap(({ kind, area, uValue, b, sunlitK }) => [
      { name: kind, perK: uValue * area * b, sunlitK },
      { name: 'bridges' as const, perK: room.bridgeAllowance * area * b, sunlitK },
    ]),
    { name: 'air', perK: AIR * room.airChangesPerH * volume, sunlitK: 0 },
  ];
}

export function totalW(terms: readonly Pick<Term, 'watts'>[]): number {
  return terms.reduce((total, { watts }) => total + watts, 0);
}

/** One term for each name that has any watts, the largest first. */
export function mergeTerms(terms: readonly Term[]): Term[] {
  const names = [...new Set(terms.map(({ name }) => name))];
  return names
    .map((name) => ({ name, watts: totalW(terms.filter((term) => term.name === name)) }))
    .filter(({ watts }) => watts > 0)
    .sort((a, b) => b.watts - a.watts);
}

/** A room no warmer than outdoors loses nothing. */
export function lossTerms(room: Room, outdoorTempC: number): Term[] {
  return conductances(room).map(({ name, perK }) => ({
    name,
    watts: perK * Math.max(0, room.indoorTempC - outdoorTempC),
  }));
}

export function roomLossW(room: Room, outdoorTempC: number): number {
  return totalW(lossTerms(room, outdoorTempC));
}

/** An estimate: no independent result was found to test it against. */
export function coolingTerms(room: Room, summerTempC: number): Term[] {
  const { solarFactor } = glazingOf(room);
  return [
    ...conductances(room).map(({ name, perK, sunlitK }) => ({
      name,
      watts: perK * Math.max(0, summerTempC - SUMMER_INDOOR_C + sunlitK),
    })),
    ...room.windows.map(({ areaM2, orientation, shading }): Term => ({
      name: 'sun',
      watts: areaM2 * SUN_W_M2[orientation] * solarFactor * SHADING_FACTORS[shading],
    })),
    { name: 'people', watts: PERSON_W * room.people },
    { name: 'appliances', watts: room.appliancesW },
  ];
}

/** The sum of the whole watts shown for each room, so that the list adds up. */
export function totalLossW(rooms: readonly { lossW: number }[]): number {
  return rooms.reduce((total, room) => total + Math.round(room.lossW), 0);
}
