import { Refusal } from '@/domain/refusal';
import type { SqlConnection } from '../ports';

/** The statements that lead from one format version to the next. */
export type Migration = readonly string[];

const text = {
  newer: {
    en: 'Your data was saved by a newer version of the app. Update the app to open it: nothing was changed.',
    fr: 'Vos données viennent d’une version plus récente. Mettez l’application à jour pour les ouvrir : rien n’a été modifié.',
  },
};

// SQLite rolls back by itself after some faults, a full disk among them. ROLLBACK then fails, and
// its error must not hide the first one.
export async function rollBack(connection: SqlConnection): Promise<void> {
  await connection.execute('ROLLBACK', []).catch(() => undefined);
}

/** Brings a database to the last version in one transaction: a fault leaves it as it was. */
export async function migrate(
  connection: SqlConnection,
  migrations: readonly Migration[],
): Promise<void> {
  const run = (sql: string): Promise<Record<string, unknown>[]> => connection.execute(sql, []);
  const version = Number((await run('PRAGMA user_version'))[0]?.user_version);
  if (version > migrations.length) throw new Refusal(text.newer);
  await run('PRAGMA synchronous = FULL');
  await run('PRAGMA fullfsync = ON');
  if (version < migrations.length) {
    // Rebuilding a table with foreign keys on would cascade its deletion to its children.
    await run('PRAGMA foreign_keys = OFF');
    await run('BEGIN IMMEDIATE');
    try {
      for (const statement of migrations.slice(version).flat()) await run(statement);
      if ((await run('PRAGMA foreign_key_check')).length > 0)
        throw new Error('A migration broke a foreign key');
      await run(`PRAGMA user_version = ${migrations.length}`);
      await run('COMMIT');
    } catch (error) {
      await rollBack(connection);
      throw error;
    }
  }
  await run('PRAGMA foreign_keys = ON');
}
