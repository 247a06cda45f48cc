import { z } from 'zod';
import { formatForField, formatNumber } from '@/i18n/format';
import type { Language, Message } from '@/i18n/message';
import { BEHIND, GLAZINGS, PERIODS, VENTILATIONS, type Behind } from './building';
import {
  because,
  numberField,
  optional,
  requiredText,
  type Field,
  type NumberRule,
} from './fields';
import { ORIENTATIONS, SHADINGS } from './sun';

const text = {
  notWarmer: (outdoorTempC: number): Message => ({
    en: `Must be above the outdoor temperature (${formatNumber(outdoorTempC, 'en', 1, '°C')}).`,
    fr: `Doit dépasser la température extérieure (${formatNumber(outdoorTempC, 'fr', 1, '°C')}).`,
  }),
  noSize: { en: 'Enter a length or an area.', fr: 'Saisissez une longueur ou une surface.' },
  noWall: {
    en: 'The windows are larger than their wall.',
    fr: 'Les fenêtres dépassent la surface de leur paroi.',
  },
};

// Figures copied from an energy audit come with many decimals.
const measure = (rule: Omit<NumberRule, 'decimals'>): Field<number> =>
  numberField({ decimals: 20, ...rule });
const area = measure({ above: 0, max: 5000 });
const uValue = measure({ min: 0.1, max: 6 });

const surfaceSchema = z.object({
  kind: z.enum(['wall', 'roof', 'floor', 'door', 'window']),
  /** A wall's area is its length by the room's height, and a roof's or floor's the room's, unless one is typed. */
  lengthM: optional(measure({ above: 0, max: 500 }), null),
  areaM2: optional(area, null),
  uValue,
  behind: z.enum(Object.keys(BEHIND) as [Behind]),
  b: measure({ min: 0, max: 1 }),
});
export type Surface = z.output<typeof surfaceSchema>;

const windowSchema = z.object({
  areaM2: area,
  uValue,
  /** The rank of the surface that it is cut out of, or empty. */
  within: z.string(),
  orientation: z.enum(ORIENTATIONS),
  shading: z.enum(SHADINGS),
});

const fields = z.object({
  name: requiredText(60),
  mode: z.enum(['classic', 'advanced']),
  areaM2: area,
  heightM: measure({ above: 0, max: 30 }),
  indoorTempC: measure({ min: -30, max: 40 }),
  coefWm3K: measure({ above: 0, max: 10 }),
  period: z.enum(PERIODS),
  glazing: z.enum(GLAZINGS),
  ventilation: z.enum(VENTILATIONS),
  airChangesPerH: measure({ min: 0, max: 20 }),
  bridgeAllowance: measure({ min: 0, max: 2 }),
  surfaces: z.array(surfaceSchema),
  windows: z.array(windowSchema),
  people: numberField({ decimals: 0, min: 0, max: 500 }),
  appliancesW: measure({ min: 0, max: 100_000 }),
});
export type Room = z.output<typeof fields>;
export type TypedRoom = z.input<typeof fields>;

/** What a project's first room starts from. Later ones take the building's values from the room before. */
export const FIRST_ROOM: Omit<Room, 'name' | 'areaM2'> = {
  mode: 'classic',
  heightM: 2.5,
  indoorTempC: 20,
  coefWm3K: 1,
  period: '<1975',
  glazing: 'double',
  ventilation: 'extract',
  airChangesPerH: 0.5,
  bridgeAllowance: 0,
  surfaces: [],
  windows: [],
  people: 1,
  appliancesW: 0,
};

/** With its windows. Zero when its size has not been given. */
export function grossAreaM2(
  { kind, areaM2, lengthM }: Surface,
  room: Pick<Room, 'areaM2' | 'heightM'>,
): number {
  return (
    areaM2 ?? (kind === 'roof' || kind === 'floor' ? room.areaM2 : (lengthM ?? 0) * room.heightM)
  );
}

export function openingsM2({ windows }: Pick<Room, 'windows'>, rank: number): number {
  return windows.reduce(
    (total, { within, areaM2 }) => total + (within === String(rank) ? areaM2 : 0),
    0,
  );
}

export function roomSchema(outdoorTempC: number): z.ZodType<Room, TypedRoom> {
  return fields.superRefine((room, context) => {
    const refuse = (...rule: Parameters<typeof because>): void =>
      context.addIssue({ code: 'custom', ...because(...rule) });
    if (room.indoorTempC <= outdoorTempC) refuse(text.notWarmer(outdoorTempC), 'indoorTempC');
    if (room.mode === 'classic') return;
    room.surfaces.forEach((surface, rank) => {
      const gross = grossAreaM2(surface, room);
      if (gross === 0) refuse(text.noSize, 'surfaces', rank, 'areaM2');
      else if (openingsM2(room, rank) > gross) refuse(text.noWall, 'surfaces', rank, 'areaM2');
    });
  });
}

/** A room as its form holds it: every number as text. */
export function typedRoom(room: object, language: Language): TypedRoom {
  const typed = JSON.stringify(room, (_name, value: unknown) =>
    typeof value === 'number' || value === null ? formatForField(value, language) : value,
  );
  return JSON.parse(typed) as TypedRoom;
}

/** "Chambre", then "Chambre 2", "Chambre 3". */
export function nextRoomName(kind: string, rooms: readonly Pick<Room, 'name'>[]): string {
  const taken = new Set(rooms.map((room) => room.name));
  let name = kind;
  for (let rank = 2; taken.has(name); rank++) name = `${kind} ${rank}`;
  return name;
}
