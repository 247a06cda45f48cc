import { z } from 'zod';
import type { IsoInstant } from '@/domain/dates';
import { Refusal } from '@/domain/refusal';
import type { Context } from '../context';
import { migrate } from '../db/migrate';
import { MIGRATIONS } from '../db/schema';
import { withDatabase, type Slot } from '../db/slots';
import type { PickedFile, SqlConnection, SqlValue } from '../ports';
import { readArchive, type Entry } from './archive';
import { archiveText as text } from './archiveText';
import { LIST_TABLES } from './slotWork';
import { APP } from './writeBackup';

const ROWS_A_STATEMENT = 100;

const headerSchema = z.object({
  app: z.literal(APP),
  format: z.int().positive(),
  createdAt: z.iso.datetime(),
});

function parse(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new Refusal(text.altered);
  }
}

/** Builds the tables of the archive's own format, and gives their columns. Only these names ever reach SQL. */
async function begin(connection: SqlConnection, format: number): Promise<Map<string, string[]>> {
  if (format > MIGRATIONS.length) throw new Refusal(text.newer);
  await migrate(connection, MIGRATIONS.slice(0, format));
  await connection.execute('PRAGMA foreign_keys = OFF', []);
  await connection.execute('BEGIN IMMEDIATE', []);
  const tables = new Map<string, string[]>();
  for (const row of await connection.execute(LIST_TABLES, [])) {
    const table = String(row.name);
    await connection.execute(`DELETE FROM "${table}"`, []);
    tables.set(
      table,
      (await connection.execute('SELECT name FROM pragma_table_info(?)', [table])).map(({ name }) =>
        String(name),
      ),
    );
  }
  return tables;
}

async function insertRows(
  connection: SqlConnection,
  table: string,
  columns: string[],
  lines: string[],
): Promise<void> {
  const marks = `(${columns.map(() => '?').join()})`;
  for (let start = 0; start < lines.length; start += ROWS_A_STATEMENT) {
    const rows = lines
      .slice(start, start + ROWS_A_STATEMENT)
      .map((line) => parse(line) as Record<string, SqlValue> | null);
    await connection.execute(
      `INSERT INTO "${table}" VALUES ${rows.map(() => marks).join()}`,
      rows.flatMap((row) => columns.map((column) => row?.[column] ?? null)),
    );
  }
}

/** Fills an empty slot from a backup, at the backup's format, and says when it was made. */
export function loadBackup(
  ctx: Context,
  slot: Slot,
  file: PickedFile,
  onProgress: (share: number) => void,
): Promise<IsoInstant> {
  return withDatabase(ctx.databases, slot, async (connection) => {
    let tables = new Map<string, string[]>();
    let createdAt = '';

    async function take({ kind, name, bytes }: Entry): Promise<void> {
      if (kind === 'header') {
        const header = headerSchema.safeParse(parse(new TextDecoder().decode(bytes))).data;
        if (!header || createdAt) throw new Refusal(text.foreign(file.name));
        createdAt = header.createdAt;
        tables = await begin(connection, header.format);
      } else if (kind === 'rows') {
        const columns = tables.get(name);
        if (!columns) throw new Refusal(text.altered);
        await insertRows(
          connection,
          name,
          columns,
          new TextDecoder().decode(bytes).split('\n').filter(Boolean),
        );
      } else if (kind === 'blobs') {
        await connection.execute('INSERT INTO blobs VALUES (?, ?)', [
          await ctx.hashing.sha256(bytes),
          bytes,
        ]);
      } else await ctx.files.write(slot, name, bytes);
    }

    await readArchive(ctx.hashing, file, take, onProgress);
    if ((await connection.execute('PRAGMA foreign_key_check', [])).length > 0)
      throw new Refusal(text.altered);
    await connection.execute('COMMIT', []);
    return createdAt;
  });
}
