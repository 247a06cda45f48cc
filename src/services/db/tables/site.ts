import type { IsoInstant } from '@/domain/dates';
import type { DuctNetwork } from '@/domain/ducts/network';
import type { Json } from '../columns';

export interface SiteTables {
  /** Each has two files: see `mediaFile`. */
  media: {
    id: string;
    projectId: string;
    kind: 'photo' | 'sketch' | 'plan';
    caption: string;
    width: number;
    height: number;
    takenAt: IsoInstant;
  };
  ductNetworks: {
    id: string;
    projectId: string;
    /** It repeats `content`, so that a plan in use is known. */
    planId: string | null;
    createdAt: IsoInstant;
    validatedAt: IsoInstant | null;
    content: Json<DuctNetwork>;
  };
}

export const siteSchema = [
  `CREATE TABLE media (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    kind TEXT NOT NULL,
    caption TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    takenAt TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX media_by_project ON media (projectId, takenAt)`,
  `CREATE TABLE ductNetworks (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    planId TEXT REFERENCES media,
    createdAt TEXT NOT NULL,
    validatedAt TEXT,
    content TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX ductNetworks_by_project ON ductNetworks (projectId)`,
  `CREATE INDEX ductNetworks_by_plan ON ductNetworks (planId)`,
];
