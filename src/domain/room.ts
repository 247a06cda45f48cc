import { z } from 'zod';
import { formatNumber } from '@/i18n/format';
import type { Message } from '@/i18n/message';
import { because, numberField, requiredText } from './fields';

export interface Room {
  name: string;
  areaM2: number;
  heightM: number;
  indoorTempC: number;
  coefWm3K: number;
}

export type TypedRoom = Record<keyof Room, string>;

/** What a project's first room starts from. Later ones start from the room before. */
export const FIRST_ROOM = { heightM: 2.5, indoorTempC: 20, coefWm3K: 1 };

const notWarmerText = (outdoorTempC: number): Message => ({
  en: `Must be above the outdoor temperature (${formatNumber(outdoorTempC, 'en', 1, '°C')}).`,
  fr: `Doit dépasser la température extérieure (${formatNumber(outdoorTempC, 'fr', 1, '°C')}).`,
});

export function roomSchema(outdoorTempC: number): z.ZodType<Room, TypedRoom> {
  return z.object({
    name: requiredText(60),
    areaM2: numberField({ decimals: 2, above: 0, max: 5000 }),
    heightM: numberField({ decimals: 2, above: 0, max: 30 }),
    indoorTempC: numberField({ decimals: 1, min: -30, max: 40 }).refine(
      (indoorTempC) => indoorTempC > outdoorTempC,
      because(notWarmerText(outdoorTempC)),
    ),
    coefWm3K: numberField({ decimals: 3, above: 0, max: 10 }),
  });
}

/** "Chambre", then "Chambre 2", "Chambre 3". */
export function nextRoomName(kind: string, rooms: readonly Pick<Room, 'name'>[]): string {
  const taken = new Set(rooms.map((room) => room.name));
  let name = kind;
  for (let rank = 2; taken.has(name); rank++) name = `${kind} ${rank}`;
  return name;
}
