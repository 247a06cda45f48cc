import type { Kysely } from 'kysely';
import type { Migration } from './migrate';
import { catalogueSchema, type CatalogueTables } from './tables/catalogue';
import { countersSchema, type CounterTables } from './tables/counters';
import { customersSchema, type CustomerTables } from './tables/customers';
import { equipmentSchema, type EquipmentTables } from './tables/equipment';
import { formsSchema, type FormTables } from './tables/forms';
import { invoicesSchema, type InvoiceTables } from './tables/invoices';
import { projectsSchema, type ProjectTables } from './tables/projects';
import { quotesSchema, type QuoteTables } from './tables/quotes';
import { roomsSchema, type RoomTables } from './tables/rooms';
import { siteSchema, type SiteTables } from './tables/site';
import { storageSchema, type StorageTables } from './tables/storage';

export type Tables = StorageTables &
  CatalogueTables &
  CounterTables &
  CustomerTables &
  ProjectTables &
  RoomTables &
  EquipmentTables &
  SiteTables &
  QuoteTables &
  InvoiceTables &
  FormTables;

export type Db = Kysely<Tables>;

const baseline: Migration = [
  ...storageSchema,
  ...catalogueSchema,
  ...countersSchema,
  ...customersSchema,
  ...projectsSchema,
  ...roomsSchema,
  ...equipmentSchema,
  ...siteSchema,
  ...quotesSchema,
  ...invoicesSchema,
  ...formsSchema,
];

/** Migration n leads to format n. One that has been released is never edited. */
export const MIGRATIONS: readonly Migration[] = [baseline];
