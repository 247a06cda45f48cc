import type { Address } from '@/domain/address';
import type { IsoInstant } from '@/domain/dates';
import type { Project } from '@/domain/project';
import type { Message } from '@/i18n/message';
import type { Json } from '../columns';

export interface ProjectTables {
  projects: Omit<Project, 'siteAddress'> & { siteAddress: Json<Address>; searchText: string };
  history: { id: string; projectId: string; at: IsoInstant; text: Json<Message> };
}

export const projectsSchema = [
  `CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    customerId TEXT NOT NULL REFERENCES customers ON DELETE CASCADE,
    title TEXT NOT NULL,
    siteAddress TEXT NOT NULL,
    outdoorTempC REAL,
    status TEXT NOT NULL,
    searchText TEXT NOT NULL,
    installedAt TEXT,
    closedAt TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX projects_by_customer ON projects (customerId, id)`,
  `CREATE INDEX projects_by_update ON projects (updatedAt, id, customerId, searchText)`,
  `CREATE INDEX projects_by_status ON projects (status, updatedAt)`,
  `CREATE TABLE history (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    at TEXT NOT NULL,
    text TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX history_by_project ON history (projectId, at)`,
];
