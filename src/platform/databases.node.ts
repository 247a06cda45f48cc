import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import type { Databases, SqlValue } from '@/services/ports';

export function createDatabases(folder: string): Databases {
  return {
    async open(name) {
      const db = new DatabaseSync(join(folder, `${name}.sqlite`));
      return {
        execute: async (sql, params) =>
          db
            .prepare(sql)
            .all(...params)
            .map((row) => ({ ...row }) as Record<string, SqlValue>),
        close: async () => db.close(),
      };
    },
  };
}
