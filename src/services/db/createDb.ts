import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';
import type { SqlConnection, SqlValue } from '../ports';
import { rollBack } from './migrate';
import type { Db } from './schema';

const WRITE = /^\s*(insert|update|delete|replace)\b/i;

/** Ends a write that changes nothing on screen, so that no screen reads again for it. */
export const UNSEEN = '-- unseen';

/** Kysely over the SQL port. Results carry rows only: use `returning` to learn what a write touched. */
export function createDb(sql: SqlConnection, onCommit: () => void): Db {
  let wrote = false;
  const connection: DatabaseConnection = {
    async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
      const rows = await sql.execute(query.sql, query.parameters as SqlValue[]);
      wrote ||= WRITE.test(query.sql) && !query.sql.endsWith(UNSEEN);
      return { rows: rows as Row[] };
    },
    streamQuery() {
      throw new Error('The SQL port does not stream');
    },
  };
  const driver: Driver = {
    init: async () => undefined,
    acquireConnection: async () => connection,
    beginTransaction: async () => void (await sql.execute('BEGIN IMMEDIATE', [])),
    commitTransaction: async () => void (await sql.execute('COMMIT', [])),
    async rollbackTransaction() {
      wrote = false;
      await rollBack(sql);
    },
    async releaseConnection() {
      if (!wrote) return;
      wrote = false;
      onCommit();
    },
    destroy: () => sql.close(),
  };
  return new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => driver,
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
