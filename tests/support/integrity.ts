import { hash } from 'node:crypto';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { fileAt } from '@/platform/filePicker.node';
import { applyRestore, stageRestore } from '@/services/backup/restore';
import { LIST_TABLES } from '@/services/backup/slotWork';
import { shareBackup } from '@/services/backup/writeBackup';
import { today, type Context } from '@/services/context';
import { invoiceStatus } from '@/services/invoices/balances';
import { MEDIA_SIZES, readMedia } from '@/services/media/mediaFiles';
import { listJumps } from '@/services/numberJumps';
import { checkJournal } from '@/services/payments/accounts';

/** `npm run soak` takes the second figure. */
export const scaled = (usual: number, full: number) =>
  import.meta.env.MODE === 'soak' ? full : usual;

export const SEED = Number(process.env.SEED ?? 20270106);

const rowsOf = async (ctx: Context, query: string) => (await sql.raw(query).execute(ctx.db)).rows;

/** Every row and picture, bytes as hashes. When the last backup was made is left out. */
export async function dump(ctx: Context) {
  const all = {};
  for (const { name } of await rowsOf(ctx, LIST_TABLES)) {
    const rows = await rowsOf(
      ctx,
      `select * from ${name} ${name === 'settings' ? `where key != 'lastBackup'` : ''} order by rowid`,
    );
    all[name] = rows.map((row) => (row.bytes ? { ...row, bytes: hash('sha256', row.bytes) } : row));
  }
  all.pictures = [];
  for (const { id } of all.media)
    for (const size of MEDIA_SIZES)
      all.pictures.push(hash('sha256', await readMedia(ctx, id, size)));
  return all;
}

/** What must hold after any fault. */
export async function expectSound(ctx: Context) {
  expect(await rowsOf(ctx, 'pragma integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await rowsOf(ctx, 'pragma foreign_key_check')).toEqual([]);

  const used = (await rowsOf(ctx, 'select number from invoices')).map(({ number }) =>
    number.slice(2).split('-').map(Number),
  );
  for (const { year, first, last } of await listJumps(ctx))
    for (let rank = first; rank <= last; rank++) used.push([year, rank]);
  const counters = await rowsOf(
    ctx,
    `select year, next from counters where series = 'F' order by year`,
  );
  expect(used.sort((a, b) => a[0] - b[0] || a[1] - b[1])).toEqual(
    counters.flatMap(({ year, next }) => Array.from({ length: next - 1 }, (_, n) => [year, n + 1])),
  );

  const documents =
    'select pdfSha256 from invoices union select pdfSha256 from quoteCopies union select pdfSha256 from forms where number is not null';
  for (const { pdfSha256, bytes } of await rowsOf(
    ctx,
    `select pdfSha256, bytes from (${documents}) left join blobs on sha256 = pdfSha256`,
  ))
    expect(hash('sha256', bytes)).toBe(pdfSha256);
  const halfSigned = `select id from quotes where (status = 'signed') != (id in (select quoteId from invoices where quoteId is not null))
    or (status = 'signed') != (id in (select quoteId from quoteCopies where purpose = 'signed'))`;
  expect(await rowsOf(ctx, halfSigned)).toEqual([]);
  expect(
    await ctx.db
      .selectFrom('invoiceStates')
      .select(['number', 'status'])
      .orderBy('number')
      .execute(),
  ).toEqual(
    await ctx.db
      .selectFrom('invoices')
      .select(['number', invoiceStatus.as('status')])
      .orderBy('number')
      .execute(),
  );
  expect((await checkJournal(ctx)).brokenAt).toBeNull();
  for (const { id } of await rowsOf(ctx, 'select id from media'))
    expect((await readMedia(ctx, id, 'full')).length).toBeGreaterThan(0);
}

/** Returns the archive's path. */
export async function backUp({ ctx, folder }: { ctx: Context; folder: string }) {
  await shareBackup(ctx, () => undefined);
  return join(folder, 'outbox', `sauvegarde-hvac-quoting-${today(ctx)}.tar`);
}

export async function restore(ctx: Context, path: string, lastIssued = null) {
  await applyRestore(ctx, await stageRestore(ctx, await fileAt(path), () => undefined), lastIssued);
}
