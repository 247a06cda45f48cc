import type { Bytes } from '../../ports';
import type { Json } from '../columns';

export interface StorageTables {
  settings: { key: string; value: Json<unknown> };
  /** Logos and issued PDFs, named by their hash. Foreign keys keep those that are in use. */
  blobs: { sha256: string; bytes: Bytes };
}

export const storageSchema = [
  `CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT`,
  `CREATE TABLE blobs (sha256 TEXT PRIMARY KEY, bytes BLOB NOT NULL) STRICT`,
  `CREATE TRIGGER blobs_no_update BEFORE UPDATE ON blobs
   BEGIN SELECT RAISE(ABORT, 'blobs rows are frozen'); END`,
];
