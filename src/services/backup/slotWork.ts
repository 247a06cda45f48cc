import type { Context } from '../context';
import { withDatabase, writeSlots, type Slot, type SlotState } from '../db/slots';
import { inTurn } from '../issuing/inTurn';
import { openContext } from '../openContext';

export const LIST_TABLES = `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY rowid`;

/** Empties a slot that is not in use. The web database cannot be deleted, so its tables are dropped. */
export async function wipeSlot(ctx: Context, slot: Slot): Promise<void> {
  await ctx.files.clear(slot);
  await withDatabase(ctx.databases, slot, async (connection) => {
    const tables = (await connection.execute(LIST_TABLES, [])).map(
      ({ name }) => `DROP TABLE "${String(name)}"`,
    );
    for (const statement of [
      'PRAGMA foreign_keys = OFF',
      'BEGIN',
      ...tables,
      'PRAGMA user_version = 0',
      'COMMIT',
      'VACUUM',
    ])
      await connection.execute(statement, []);
  });
}

/** A quote's or a form's number is never used again, whichever records are in use. */
async function carryCounters(from: Context, to: Context): Promise<void> {
  for (const counter of await from.db
    .selectFrom('counters')
    .selectAll()
    .where('series', '!=', 'F')
    .where('used', '=', 1)
    .execute())
    await to.db
      .insertInto('counters')
      .values(counter)
      .onConflict((same) =>
        same.doUpdateSet({ next: counter.next, used: 1 }).where('counters.next', '<', counter.next),
      )
      .execute();
}

/**
 * Puts another slot in use. `prepare` sees both sets of records while nothing else can write, and may refuse.
 * Writing the pointer is the one step that changes anything.
 */
export function switchSlot(
  ctx: Context,
  slot: Slot,
  prepare: (present: Context, next: Context) => Promise<SlotState['replaced']>,
): Promise<void> {
  return inTurn(ctx, async () => {
    const next = await openContext(ctx, slot);
    let unused = next.storage.connection;
    try {
      await ctx.db.connection().execute(async (db) => {
        const present = { ...ctx, db };
        const replaced = await prepare(present, next);
        await carryCounters(present, next);
        await writeSlots(ctx, { current: slot, replaced });
        unused = ctx.storage.connection;
        Object.assign(ctx.storage, next.storage);
      });
    } finally {
      await unused.close();
    }
    ctx.changes.notify();
  });
}
