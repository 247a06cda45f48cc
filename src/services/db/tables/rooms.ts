import type { Site } from '@/domain/climate';
import type { Need } from '@/domain/coverage';
import type { Room } from '@/domain/room';
import type { Json } from '../columns';

export interface RoomTables {
  studies: { projectId: string; site: Json<Site>; need: Need };
  rooms: { id: string; projectId: string; position: number; room: Json<Room> };
}

export const roomsSchema = [
  `CREATE TABLE studies (
    projectId TEXT PRIMARY KEY REFERENCES projects ON DELETE CASCADE,
    site TEXT NOT NULL,
    need TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE rooms (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    position INTEGER NOT NULL,
    room TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX rooms_by_project ON rooms (projectId, position)`,
];
