import { rmSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { eurosToCents } from '@/domain/money';
import { createCatalogueHost } from '@/platform/catalogueHost.node';
import { updateCatalogue } from '@/services/catalogue/updateCatalogue';
import { migrate } from '@/services/db/migrate';
import { MIGRATIONS } from '@/services/db/schema';
import { readSlots } from '@/services/db/slots';
import { creditInvoice } from '@/services/invoices/creditNotes';
import { importPrices } from '@/services/library/priceImport';
import { addMedia } from '@/services/media/media';
import { prepareOffer, signQuote } from '@/services/signing/signQuote';
import { describeFailure } from '@/ui/failure';
import { serveApp } from '../../tools/serveApp';
import { openDevice } from '../support/device';
import { commissioning, seedForm, signBoth } from '../support/forms';
import { backUp, dump, expectSound, restore, scaled, SEED } from '../support/integrity';
import { picture } from '../support/pictures';
import { publishLater } from '../support/published';
import { seedProject, seedQuote } from '../support/records';
import { seedSigned, signer } from '../support/signed';

const FAULTS = [
  ['database or disk is full', /out of storage/],
  ['disk I/O error', /What was already saved is safe/],
] as const;

/**
 * Fails each statement and file write of `act` in turn, on a copy of the device. The usual run takes the
 * first, the last and a seeded few. Either nothing changed and the user is told, or all of it did.
 */
async function failEach(start, act, ports = {}) {
  let steps = 0;
  let failAt = -1;
  let message = '';
  const open = () =>
    openDevice({
      copyOf: start.folder,
      ports,
      beforeStatement(statement) {
        // A rollback is the answer to a fault, and that pragma only sets a flag in memory.
        if (!/^(ROLLBACK|PRAGMA foreign_keys)/.test(statement) && steps++ === failAt)
          throw new Error(message);
      },
    });
  const sizes = (all) => Object.values(all).map((rows) => rows.length);
  const before = await dump(start.ctx);
  const clean = await open();
  steps = 0;
  await act(clean.ctx);
  const count = steps;
  const after = await dump(clean.ctx);
  expect(after).not.toEqual(before);

  const stride = scaled(Math.ceil(count / 6), 1);
  const chosen = [...Array(count).keys()].filter(
    (step) => step === 0 || step === count - 1 || (step + SEED) % stride === 0,
  );
  for (const step of chosen) {
    const { ctx, close } = await open();
    const [fault, told] = FAULTS[step % 2];
    [steps, failAt, message] = [0, step, fault];
    const failure = await act(ctx).then(
      () => null,
      (error) => error,
    );
    failAt = -1;
    if (failure) {
      expect(describeFailure(failure).en, `step ${step}`).toMatch(told);
      expect(await dump(ctx), `step ${step}`).toEqual(before);
      await expectSound(ctx);
      await act(ctx);
    }
    expect((await readSlots(ctx)).current).toBe(ctx.storage.slot);
    expect(sizes(await dump(ctx)), `step ${step}`).toEqual(sizes(after));
    await expectSound(ctx);
    await close();
  }
  if (scaled(0, 1)) console.log(`${expect.getState().currentTestName}: ${count} faults`);
}

test('signing', async () => {
  const device = await openDevice();
  await seedSigned(device.ctx);
  const offer = await prepareOffer(device.ctx, (await seedQuote(device.ctx)).quoteId);
  await failEach(device, (ctx) => signQuote(ctx, offer, signer));
});

test('crediting', async () => {
  const device = await openDevice();
  const { invoiceId } = await seedSigned(device.ctx);
  await failEach(device, (ctx) => creditInvoice(ctx, invoiceId));
});

test('signing a form', async () => {
  const device = await openDevice();
  const id = await seedForm(device.ctx, await seedProject(device.ctx), commissioning);
  await failEach(device, (ctx) => signBoth(ctx, id));
});

test('importing prices', async () => {
  const row = (n) => ({
    row: n,
    reference: `R${n}`,
    label: `Pièce ${n}`,
    unit: 'u',
    priceHt: eurosToCents('1'),
  });
  const preview = {
    matched: [{ ...row(0), modelId: 'model' }],
    others: Array.from({ length: 4100 }, (_, n) => row(n + 1)),
    rejected: [],
  };
  await failEach(await openDevice(), (ctx) => importPrices(ctx, preview, '0'));
});

test('importing a photo', async () => {
  const device = await openDevice();
  const { projectId } = await seedProject(device.ctx);
  await failEach(device, (ctx) => addMedia(ctx, projectId, 'photo', picture));
});

test('updating the catalogue', async () => {
  const folder = publishLater();
  const { url, server } = await serveApp(folder, 0, folder);
  onTestFinished(() => void [server.close(), rmSync(folder, { recursive: true })]);
  await failEach(await openDevice(), updateCatalogue, { catalogueHost: createCatalogueHost(url) });
});

test('migrating', async () => {
  const device = await openDevice();
  await seedSigned(device.ctx);
  const madeUp = [
    ['CREATE TABLE madeUp (name TEXT)', 'INSERT INTO madeUp SELECT name FROM customers'],
    ['ALTER TABLE customers ADD COLUMN madeUp TEXT', `UPDATE customers SET madeUp = 'x'`],
  ];
  await failEach(device, (ctx) => migrate(ctx.storage.connection, [...MIGRATIONS, ...madeUp]));
});

test('restoring', async () => {
  const other = await openDevice();
  await addMedia(other.ctx, (await seedSigned(other.ctx)).projectId, 'photo', picture);
  const path = await backUp(other);
  const device = await openDevice();
  await addMedia(device.ctx, (await seedQuote(device.ctx)).projectId, 'sketch', picture);
  await failEach(device, (ctx) => restore(ctx, path, { year: 2027, rank: 3 }));
});

test('signing on a database that SQLite itself finds full', async () => {
  const { ctx } = await openDevice();
  const offer = await prepareOffer(ctx, (await seedQuote(ctx)).quoteId);
  const before = await dump(ctx);
  await sql`pragma max_page_count = 1`.execute(ctx.db);
  expect(describeFailure(await signQuote(ctx, offer, signer).catch((error) => error)).en).toMatch(
    /out of storage/,
  );
  expect(await dump(ctx)).toEqual(before);
  await sql`pragma max_page_count = 1000000`.execute(ctx.db);
  await signQuote(ctx, offer, signer);
  await expectSound(ctx);
});
