import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { buildSync } from 'esbuild';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { openDevice } from '../support/device';
import { expectSound, scaled } from '../support/integrity';

const WORKER = 'dist/tests/signForEver.js';

test('a signing process killed at random leaves all of a signature or none of it', async () => {
  buildSync({
    entryPoints: ['tests/durability/signForEver.ts'],
    outfile: WORKER,
    bundle: true,
    platform: 'node',
    packages: 'external',
    supported: { 'dynamic-import': false },
  });
  const { ctx, folder } = await openDevice();
  const confirmed = [];
  let midWrite = 0;

  // Rendering takes most of the time, so three kills in four aim at the few milliseconds of the transaction.
  const delays = await fc.sample(fc.noBias(fc.integer({ min: 0, max: 8 })), {
    numRuns: scaled(4, 200),
  });
  for (const [rank, delay] of delays.entries()) {
    const child = spawn(process.execPath, ['--no-warnings', WORKER, folder], {
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const closed = once(child, 'close');
    for await (const line of createInterface({ input: child.stdout })) {
      if (line === 'storing')
        setTimeout(() => child.kill('SIGKILL'), rank % 4 === 3 ? delay * 60 : delay);
      else confirmed.push(line.split(' ')[1]);
    }
    expect((await closed)[1]).toBe('SIGKILL');
    if (existsSync(join(folder, 'records.sqlite-journal'))) midWrite++;
    await expectSound(ctx);
    const stored = (await ctx.db.selectFrom('invoices').select('id').execute()).map(({ id }) => id);
    expect(stored).toEqual(expect.arrayContaining(confirmed));
  }
  if (scaled(0, 1))
    console.log(
      `${delays.length} kills, ${midWrite} of them inside a transaction, ${confirmed.length} signatures confirmed`,
    );
});
