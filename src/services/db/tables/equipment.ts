import type { IsoInstant } from '@/domain/dates';
import type { EquipmentSet } from '@/domain/equipmentSet';
import type { Json } from '../columns';

export interface EquipmentTables {
  equipmentSets: {
    id: string;
    projectId: string;
    createdAt: IsoInstant;
    content: Json<EquipmentSet>;
  };
}

export const equipmentSchema = [
  `CREATE TABLE equipmentSets (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    createdAt TEXT NOT NULL,
    content TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX equipmentSets_by_project ON equipmentSets (projectId)`,
];
