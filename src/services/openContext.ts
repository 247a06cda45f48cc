import { Changes, type Context } from './context';
import { createDb } from './db/createDb';
import { migrate } from './db/migrate';
import { MIGRATIONS } from './db/schema';
import type { Ports } from './ports';

export async function openContext(ports: Ports): Promise<Context> {
  const connection = await ports.databases.open('records');
  try {
    await migrate(connection, MIGRATIONS);
  } catch (error) {
    await connection.close();
    throw error;
  }
  const changes = new Changes();
  return { ...ports, changes, db: createDb(connection, () => changes.notify()) };
}
