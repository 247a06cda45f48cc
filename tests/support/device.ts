import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createPorts } from '@/platform/ports.node';
import { saveCompany } from '@/services/company/company';
import { buy } from '@/services/licence/store';
import { openContext } from '@/services/openContext';
import type { Ports } from '@/services/ports';
import { images } from './pictures';
import { company } from './records';

interface Options {
  at?: string;
  licence?: 'trial' | 'lifetime' | 'pro';
  onboarded?: boolean;
  ports?: Partial<Ports>;
  /** Starts from a copy of another device's folder. */
  copyOf?: string;
  /** May throw, to make that statement fail. A file write comes as "WRITE name". */
  beforeStatement?: (sql: string) => void;
}

/** A device with real SQLite in a folder of its own, and a clock that the test sets. */
export async function openDevice({
  at = '2027-01-06T09:00:00Z',
  licence = 'lifetime',
  onboarded = true,
  ports,
  copyOf,
  beforeStatement,
}: Options = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'hvac-'));
  if (copyOf) cpSync(copyOf, folder, { recursive: true });
  let time = new Date(at);
  const node = createPorts(folder);
  const databases: Ports['databases'] = {
    async open(name) {
      const connection = await node.databases.open(name);
      return {
        ...connection,
        async execute(sql, params) {
          beforeStatement?.(sql);
          return connection.execute(sql, params);
        },
      };
    },
  };
  const files: Ports['files'] = {
    ...node.files,
    async write(within, name, bytes) {
      beforeStatement?.(`WRITE ${name}`);
      return node.files.write(within, name, bytes);
    },
  };
  const ctx = await openContext({
    ...node,
    databases,
    files,
    images,
    clock: { ...node.clock, now: () => time },
    ...ports,
  });
  async function close() {
    await ctx.db.destroy();
    rmSync(folder, { recursive: true, force: true });
  }
  onTestFinished(close);

  if (!copyOf) {
    if (licence !== 'trial') await buy(ctx, 'lifetime');
    if (licence === 'pro') await buy(ctx, 'pro');
    if (onboarded) await saveCompany(ctx, company);
  }
  return { ctx, folder, close, setTime: (instant: string) => void (time = new Date(instant)) };
}
