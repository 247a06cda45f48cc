import type { Room } from './room';

/** Classic mode: volume × coefficient × ΔT. A room no warmer than outdoors loses nothing. */
export function roomLossW(room: Omit<Room, 'name'>, outdoorTempC: number): number {
  return room.areaM2 * room.heightM * room.coefWm3K * Math.max(0, room.indoorTempC - outdoorTempC);
}

/** The sum of the whole watts shown for each room, so that the list adds up. */
export function totalLossW(rooms: readonly { lossW: number }[]): number {
  return rooms.reduce((total, room) => total + Math.round(room.lossW), 0);
}
