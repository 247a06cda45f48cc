import type { ModelFacts } from '@/domain/ownModel';
import type { OwnPrice } from '@/domain/pricing';
import type { Json } from '../columns';
import { librarySchema, type LibraryTables } from './library';

export interface CatalogueTables extends LibraryTables {
  /** Every file of the version that an update installed, its manifest among them. */
  catalogueFiles: { path: string; content: string };
  /** The installer's own models, and the gaps that they filled in the catalogue's. */
  modelFacts: { modelId: string; facts: Json<ModelFacts> };
  modelPrices: OwnPrice & { modelId: string };
}

export const catalogueSchema = [
  `CREATE TABLE catalogueFiles (path TEXT PRIMARY KEY, content TEXT NOT NULL) STRICT`,
  `CREATE TABLE modelFacts (modelId TEXT PRIMARY KEY, facts TEXT NOT NULL) STRICT`,
  `CREATE TABLE modelPrices (modelId TEXT PRIMARY KEY, costHt INTEGER, sellHt INTEGER) STRICT`,
  ...librarySchema,
];
