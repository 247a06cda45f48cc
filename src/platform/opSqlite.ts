import { openAsync } from '@op-engineering/op-sqlite';
import type { SqlConnection, SqlValue } from '@/services/ports';

export async function openOpSqlite(name: string): Promise<SqlConnection> {
  const db = await openAsync({ name: `${name}.sqlite` });
  return {
    async execute(sql, params) {
      const { rows } = await db.execute(sql, params.length > 0 ? [...params] : undefined);
      for (const row of rows) {
        for (const column in row) {
          // Phones return a BLOB as a bare buffer.
          const value = row[column];
          if (value instanceof ArrayBuffer) row[column] = new Uint8Array(value);
        }
      }
      return rows as Record<string, SqlValue>[];
    },
    close: () => db.closeAsync(),
  };
}
