import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createPorts } from '@/platform/ports.node';
import { saveCompany } from '@/services/company/company';
import { openContext } from '@/services/openContext';
import type { Ports } from '@/services/ports';
import { company } from './records';

interface Options {
  at?: string;
  licence?: 'trial' | 'lifetime' | 'pro';
  onboarded?: boolean;
  ports?: Partial<Ports>;
  /** May throw, to make that statement fail. */
  beforeStatement?: (sql: string) => void;
}

/** A device with real SQLite in a folder of its own, and a clock that the test sets. */
export async function openDevice({
  at = '2027-01-06T09:00:00Z',
  licence = 'lifetime',
  onboarded = true,
  ports,
  beforeStatement,
}: Options = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'hvac-'));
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
  const ctx = await openContext({
    ...node,
    databases,
    clock: { ...node.clock, now: () => time },
    ...ports,
  });
  onTestFinished(async () => {
    await ctx.db.destroy();
    rmSync(folder, { recursive: true });
  });
  if (licence !== 'trial') {
    const proActiveUntil = licence === 'pro' ? '2099-01-01T00:00:00.000Z' : null;
    await ctx.vault.set(
      'licence',
      JSON.stringify({
        trialStart: '2026-01-01',
        lastSeen: '2026-01-01',
        lifetimeOwned: true,
        proActiveUntil,
      }),
    );
  }
  if (onboarded) await saveCompany(ctx, company);
  return { ctx, folder, setTime: (instant: string) => void (time = new Date(instant)) };
}
