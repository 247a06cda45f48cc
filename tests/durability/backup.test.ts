import { hash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { packTar, unpackTar } from 'modern-tar';
import { expect, test } from 'vitest';
import { fileAt } from '@/platform/filePicker.node';
import { createPorts } from '@/platform/ports.node';
import { countNotBackedUp } from '@/services/backup/contents';
import { getUndoableRestore, stageRestore, undoRestore } from '@/services/backup/restore';
import { shareBackup } from '@/services/backup/writeBackup';
import { getInvoice } from '@/services/invoices/invoices';
import { getLicenceStatus } from '@/services/licence/licence';
import { deleteMedia, addMedia } from '@/services/media/media';
import { listJumps } from '@/services/numberJumps';
import { openContext } from '@/services/openContext';
import { deleteProject } from '@/services/projects/projectMoves';
import { markSent } from '@/services/quotes/quoteMoves';
import { getQuote } from '@/services/quotes/quotes';
import { openDevice } from '../support/device';
import { seedEverything } from '../support/everything';
import { backUp, dump, expectSound, restore, scaled } from '../support/integrity';
import { picture } from '../support/pictures';
import { seedProject, seedQuote } from '../support/records';
import { seedSigned } from '../support/signed';

const newDevice = () => openDevice({ licence: 'trial', onboarded: false });
const numberOf = async (ctx) =>
  (await getInvoice(ctx, (await seedSigned(ctx)).invoiceId)).document.number;

test('everything moves to a new device but the licence, and numbering goes on', async () => {
  const old = await openDevice();
  await seedEverything(old.ctx);
  await seedProject(old.ctx, { name: `Robert'); DROP TABLE customers;-- \u2028"é"\n🙂` });
  expect(await countNotBackedUp(old.ctx)).toBe(4);
  const path = await backUp(old);
  expect(await countNotBackedUp(old.ctx)).toBe(0);

  const { ctx, folder } = await newDevice();
  await restore(ctx, path);
  expect(await dump(ctx)).toEqual(await dump(old.ctx));
  expect((await getLicenceStatus(ctx)).tier).toBe('trial');
  expect(await numberOf(ctx)).toBe('F-2027-0003');
  expect(await countNotBackedUp(ctx)).toBe(1);

  const restarted = await openContext(createPorts(folder));
  expect(await dump(restarted)).toEqual(await dump(ctx));
  await expectSound(restarted);
  await restarted.db.destroy();
});

test('invoices issued elsewhere after the backup are jumped over, through a second restore too', async () => {
  const old = await openDevice();
  await seedSigned(old.ctx);
  const path = await backUp(old);
  const { ctx } = await newDevice();
  await restore(ctx, path, { year: 2027, rank: 4 });
  await restore(ctx, path);
  expect(await listJumps(ctx)).toMatchObject([{ year: 2027, first: 2, last: 4 }]);
  expect(await numberOf(ctx)).toBe('F-2027-0005');
  await expectSound(ctx);
});

test('a restore can be undone until a document is issued, and reuses no quote number', async () => {
  const device = await openDevice();
  const { ctx } = device;
  const path = await backUp(device);
  await addMedia(ctx, (await seedQuote(ctx)).projectId, 'photo', picture);
  const before = await dump(ctx);
  await restore(ctx, path);
  expect((await dump(ctx)).quotes).toEqual([]);
  await undoRestore(ctx);
  expect(await dump(ctx)).toEqual(before);

  await restore(ctx, path);
  expect((await getQuote(ctx, (await seedSigned(ctx)).quoteId)).number).toBe('D-2027-0002');
  expect(await getUndoableRestore(ctx)).toBeNull();
  await expect(undoRestore(ctx)).rejects.toThrow('can no longer be undone');
  await expect(restore(ctx, path)).rejects.toThrow('lacks invoice F-2027-0001');
});

test('a flawed archive is refused with its cause, and changes nothing', async () => {
  const device = await openDevice();
  const { ctx, folder } = device;
  await addMedia(ctx, (await seedSigned(ctx)).projectId, 'photo', picture);
  const path = await backUp(device);
  await restore(ctx, path);
  const good = readFileSync(path);
  const before = await dump(ctx);
  const entries = await unpackTar(good);
  const entry = (name, content) => {
    const data = new TextEncoder().encode(content);
    return { header: { name: `${name}/${hash('sha256', data)}`, size: data.length }, data };
  };
  const [header, ...rest] = entries;
  const attempt = async (bytes) => {
    writeFileSync(join(folder, 'flawed.tar'), bytes);
    return stageRestore(ctx, await fileAt(join(folder, 'flawed.tar')), () => undefined).then(
      () => 'accepted',
      (error) => error.reason.en,
    );
  };

  const flawed = [
    ['“flawed.tar” is not a backup', Buffer.alloc(0)],
    ['not a backup', Buffer.from('Référence;Prix\n'.repeat(200))],
    ['not a backup', gzipSync(good)],
    ['not a backup', await packTar([entry('photos/a', 'x')])],
    ['cut off', good.subarray(0, good.length / 2)],
    ['cut off', await packTar(entries.slice(0, -1))],
    [
      'altered',
      Buffer.from(good.toString('latin1').replace('Villeurbanne', 'Villeurbonne'), 'latin1'),
    ],
    [
      'altered',
      await packTar(entries.filter(({ header: { name } }) => !name.startsWith('rows/history'))),
    ],
    ['altered', await packTar([header, entry('rows/sqlite_schema', '{}'), ...rest])],
    [
      'newer version',
      await packTar([
        entry(
          'header/x',
          JSON.stringify({ app: 'hvac-quoting', format: 99, createdAt: '2030-01-01T00:00:00Z' }),
        ),
        ...rest,
      ]),
    ],
    ['points outside', await packTar([header, entry('media/../../escaped', 'x'), ...rest])],
    ['points outside', await packTar([header, entry('/media/escaped', 'x'), ...rest])],
    [
      'points outside',
      await packTar([
        header,
        { header: { ...entry('media/a', '').header, type: 'symlink', linkname: '..' } },
        ...rest,
      ]),
    ],
    ['64 MB in any one entry', await packTar([header, entry('media/a', ' '.repeat(64_000_001))])],
  ] as const;
  for (const [cause, bytes] of flawed) expect(await attempt(bytes)).toContain(cause);
  await expect(
    stageRestore(ctx, { ...(await fileAt(path)), size: 65e9 }, () => undefined),
  ).rejects.toThrow('64 GB at most');

  // The seal's own entry ends 1,024 bytes of zeros before the file does.
  const sealed = good.length - 1024 - 512;
  await fc.assert(
    fc.asyncProperty(
      fc.nat(sealed),
      async (length) =>
        void expect(await attempt(good.subarray(0, length))).toMatch(/cut off|not a backup/),
    ),
    { numRuns: scaled(10, 200) },
  );
  expect(await dump(ctx)).toEqual(before);
  expect(await getUndoableRestore(ctx)).not.toBeNull();
  expect(readdirSync(folder).filter((name) => /escaped|^records-3$/.test(name))).toEqual([]);
});

test('a backup that cannot be written says so, frees the database, and does not count', async () => {
  const { ctx } = await openDevice();
  await seedSigned(ctx);
  const outbox = {
    ...ctx.outbox,
    shareStream: (_, stream) =>
      stream.pipeTo(new WritableStream({ write: () => Promise.reject(new Error('ENOSPC')) })),
  };
  await expect(shareBackup({ ...ctx, outbox }, () => undefined)).rejects.toThrow('ENOSPC');
  expect(await countNotBackedUp(ctx)).toBe(1);
});

test('a picture whose file is lost is counted, and the rest is still backed up and restored', async () => {
  const old = await openDevice();
  const { id } = await addMedia(old.ctx, (await seedSigned(old.ctx)).projectId, 'photo', picture);
  rmSync(join(old.folder, 'records', `${id}.full.jpg`));
  expect(await shareBackup(old.ctx, () => undefined)).toBe(1);
  const { ctx } = await newDevice();
  await restore(ctx, await backUp(old));
  expect(await numberOf(ctx)).toBe('F-2027-0002');
});

test('what is deleted leaves no picture or PDF behind', async () => {
  const { ctx, folder } = await openDevice();
  const { projectId, quoteId } = await seedQuote(ctx);
  await markSent(ctx, quoteId);
  await deleteMedia(ctx, (await addMedia(ctx, projectId, 'photo', picture)).id);
  await addMedia(ctx, projectId, 'sketch', picture);
  await deleteProject(ctx, projectId);
  expect([readdirSync(join(folder, 'records')), (await dump(ctx)).blobs]).toEqual([[], []]);
});
