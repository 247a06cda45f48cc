import type { IsoDate, IsoInstant } from '@/domain/dates';
import type { FormKind, FrozenForm, TypedForm } from '@/domain/forms/form';
import type { UnitDetails } from '@/domain/installedUnit';
import { frozenRows, type Json } from '../columns';

export interface FormTables {
  units: {
    id: string;
    customerId: string;
    projectId: string | null;
    dismantledOn: IsoDate | null;
    nextCheckOn: IsoDate | null;
    details: Json<UnitDetails>;
  };
  /** The columns from `number` on are null until it is signed. */
  forms: {
    id: string;
    kind: FormKind;
    customerId: string;
    projectId: string | null;
    /** The unit may not be installed yet, so this is no foreign key. */
    unitId: string | null;
    /** The report whose reservations it lifts. */
    parentId: string | null;
    createdAt: IsoInstant;
    content: Json<TypedForm>;
    number: string | null;
    date: IsoDate | null;
    pdfSha256: string | null;
    snapshot: Json<FrozenForm> | null;
  };
  /** The projects that are repair calls. */
  repairs: { projectId: string; unitId: string | null; diagnosis: string | null };
}

export const formsSchema = [
  `CREATE TABLE units (
    id TEXT PRIMARY KEY,
    customerId TEXT NOT NULL REFERENCES customers ON DELETE CASCADE,
    projectId TEXT REFERENCES projects ON DELETE SET NULL,
    dismantledOn TEXT,
    nextCheckOn TEXT,
    details TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX units_by_customer ON units (customerId)`,
  `CREATE INDEX units_by_project ON units (projectId)`,
  `CREATE INDEX units_by_check ON units (nextCheckOn)`,
  `CREATE TABLE forms (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    customerId TEXT NOT NULL REFERENCES customers ON DELETE CASCADE,
    projectId TEXT REFERENCES projects ON DELETE CASCADE,
    unitId TEXT,
    parentId TEXT REFERENCES forms,
    createdAt TEXT NOT NULL,
    number TEXT UNIQUE,
    date TEXT,
    pdfSha256 TEXT REFERENCES blobs,
    content TEXT NOT NULL,
    snapshot TEXT
  ) STRICT`,
  `CREATE INDEX forms_by_customer ON forms (customerId)`,
  `CREATE INDEX forms_by_project ON forms (projectId)`,
  `CREATE INDEX forms_by_unit ON forms (unitId)`,
  `CREATE INDEX forms_by_parent ON forms (parentId)`,
  `CREATE INDEX forms_by_date ON forms (kind, date)`,
  `CREATE INDEX forms_by_creation ON forms (createdAt, kind, number, customerId)`,
  ...frozenRows('forms', 'OLD.number IS NOT NULL'),
  `CREATE TABLE repairs (
    projectId TEXT PRIMARY KEY REFERENCES projects ON DELETE CASCADE,
    unitId TEXT REFERENCES units ON DELETE SET NULL,
    diagnosis TEXT
  ) STRICT`,
];
