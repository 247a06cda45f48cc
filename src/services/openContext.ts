import { Changes, type Context } from './context';
import { createDb } from './db/createDb';
import { migrate } from './db/migrate';
import { MIGRATIONS } from './db/schema';
import { readSlots, type Slot } from './db/slots';
import type { Ports } from './ports';

/** Opens the records in use, or another slot's. */
export async function openContext(ports: Ports, slot?: Slot): Promise<Context> {
  const name = slot ?? (await readSlots(ports)).current;
  const storage = { slot: name, connection: await ports.databases.open(name) };
  try {
    await migrate(storage.connection, MIGRATIONS);
  } catch (error) {
    await storage.connection.close();
    throw error;
  }
  const changes = new Changes();
  const db = createDb(
    {
      execute: (sql, params) => storage.connection.execute(sql, params),
      close: () => storage.connection.close(),
    },
    () => changes.notify(),
  );
  return { ...ports, changes, storage, db };
}
