// Signs one quote after another until it is killed, and says on its standard output where it is.
import { writeSync } from 'node:fs';
import { createPorts } from '@/platform/ports.node';
import { openContext } from '@/services/openContext';
import { moveProject } from '@/services/projects/projectMoves';
import { listProjects } from '@/services/projects/projectList';
import { seedSigned } from '../support/signed';

async function main(folder: string) {
  const ctx = await openContext(createPorts(folder));
  const { execute } = ctx.storage.connection;
  ctx.storage.connection.execute = (sql, params) => {
    if (sql.startsWith('update "quotes"')) writeSync(1, 'storing\n');
    return execute(sql, params);
  };
  for (;;) {
    for (const { id } of await listProjects(ctx, { activeOnly: true }))
      await moveProject(ctx, id, 'closed');
    writeSync(1, `signed ${(await seedSigned(ctx)).invoiceId}\n`);
  }
}

void main(process.argv[2]);
