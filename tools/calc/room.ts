import { z } from 'zod';
import { parseOrRefuse } from '@/domain/fields';
import { roomLossW } from '@/domain/heatLoss';
import { FIRST_ROOM, roomSchema, typedRoom } from '@/domain/room';

const roomInput = z.looseObject({
  outdoorTempC: z.number(),
  surfaces: z
    .array(z.looseObject({ openings: z.array(z.looseObject({})).default([]) }))
    .default([]),
});

export function roomJob(input: unknown): object {
  const { outdoorTempC, surfaces, ...figures } = roomInput.parse(input);
  const room = {
    ...FIRST_ROOM,
    ...figures,
    name: 'room',
    surfaces: surfaces.map((surface) => ({
      lengthM: null,
      areaM2: null,
      behind: 'outside',
      b: 1,
      ...surface,
    })),
    windows: surfaces.flatMap(({ openings }, rank) =>
      openings.map((opening) => ({
        ...opening,
        within: String(rank),
        orientation: 'S',
        shading: 'none',
      })),
    ),
  };
  return {
    lossW: roomLossW(parseOrRefuse(roomSchema(outdoorTempC), typedRoom(room, 'en')), outdoorTempC),
  };
}
