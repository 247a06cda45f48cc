export interface CatalogueTables {
  /** The published files that an update brought. */
  catalogueFiles: { name: string; content: string };
}

export const catalogueSchema = [
  `CREATE TABLE catalogueFiles (name TEXT PRIMARY KEY, content TEXT NOT NULL) STRICT`,
];
