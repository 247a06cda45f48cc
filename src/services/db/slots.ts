// A device has three places for its records, each a database and a folder of the same name: the one in
// use, the one that a restore replaced, and a spare in which the next restore is built.
import type { IsoInstant } from '@/domain/dates';
import type { Databases, Ports, SqlConnection } from '../ports';

export const SLOTS = ['records', 'records-2', 'records-3'] as const;
export type Slot = (typeof SLOTS)[number];

export interface SlotState {
  current: Slot;
  /** `kept` is how many documents and payments the restore brought. */
  replaced: { slot: Slot; at: IsoInstant; kept: number } | null;
}

/** What `Context.db` and the media files are behind. A restore changes both fields. */
export interface Storage {
  slot: Slot;
  connection: SqlConnection;
}

export async function withDatabase<Result>(
  databases: Databases,
  name: string,
  work: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  const connection = await databases.open(name);
  try {
    return await work(connection);
  } finally {
    await connection.close();
  }
}

// The pointer is in a database of its own because SQLite writes it all or nothing on every platform.
function withPointer<Result>(
  databases: Databases,
  work: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  return withDatabase(databases, 'device', async (connection) => {
    await connection.execute(
      'CREATE TABLE IF NOT EXISTS slots (id INTEGER PRIMARY KEY, state TEXT NOT NULL)',
      [],
    );
    return work(connection);
  });
}

export function readSlots({ databases }: Pick<Ports, 'databases'>): Promise<SlotState> {
  return withPointer(databases, async (connection) => {
    const [row] = await connection.execute('SELECT state FROM slots', []);
    return row
      ? (JSON.parse(String(row.state)) as SlotState)
      : { current: SLOTS[0], replaced: null };
  });
}

export async function writeSlots(
  { databases }: Pick<Ports, 'databases'>,
  state: SlotState,
): Promise<void> {
  await withPointer(databases, (connection) =>
    connection.execute('REPLACE INTO slots VALUES (1, ?)', [JSON.stringify(state)]),
  );
}
