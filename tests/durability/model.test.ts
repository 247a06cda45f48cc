import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { cents } from '@/domain/money';
import { undoRestore } from '@/services/backup/restore';
import { today } from '@/services/context';
import { deleteCustomer } from '@/services/customers/customers';
import { creditInvoice } from '@/services/invoices/creditNotes';
import { getInvoice } from '@/services/invoices/invoices';
import { syncPurchases } from '@/services/licence/store';
import { addMedia } from '@/services/media/media';
import { settle } from '@/services/payments/payments';
import { markSent } from '@/services/quotes/quoteMoves';
import { getQuote, saveQuote } from '@/services/quotes/quotes';
import { openDevice } from '../support/device';
import { backUp, dump, expectSound, restore, scaled } from '../support/integrity';
import { picture } from '../support/pictures';
import { line, seedQuote } from '../support/records';
import { sign } from '../support/signed';

const WEIGHTS = {
  job: 5,
  edit: 3,
  send: 1,
  sign: 4,
  pay: 3,
  credit: 1,
  photo: 2,
  remove: 2,
  wait: 2,
  backUp: 3,
  restore: 3,
  undo: 2,
  move: 1,
};

test('random actions, with backups and restores among them, keep to a model of the books', async () => {
  let time = Date.parse('2027-12-01T09:00:00Z');
  const open = (onboarded) =>
    openDevice({ at: new Date(time).toISOString(), licence: 'pro', onboarded });
  let device = await open(true);
  const shelf = mkdtempSync(join(tmpdir(), 'hvac-backups-'));
  onTestFinished(() => rmSync(shelf, { recursive: true }));
  /** What the device should hold: one job a customer, and every invoice number with its PDF's hash. */
  let model = { jobs: [], issued: {}, payments: 0 };
  let undoable = null;
  const backups = [];
  const kept = ({ issued, payments }) => Object.keys(issued).length + payments;

  async function note(id) {
    const { document, pdfSha256 } = await getInvoice(device.ctx, id);
    const year = today(device.ctx).slice(0, 4);
    const rank =
      Object.keys(model.issued).filter((number) => number.includes(`-${year}-`)).length + 1;
    expect(document.number).toBe(`F-${year}-${String(rank).padStart(4, '0')}`);
    model.issued[document.number] = pdfSha256;
    return id;
  }

  /** Runs what the model allows, and expects the rest to be refused. */
  async function attempt(allowed, work, refusal) {
    if (allowed) await work();
    else await expect(work()).rejects.toThrow(refusal);
  }

  const actions = {
    job: async (ctx) =>
      model.jobs.push({
        ...(await seedQuote(ctx)),
        ttc: 120_000,
        paid: 0,
        photos: 0,
        invoiceId: null,
        credited: false,
      }),
    edit: (ctx, job, n) =>
      attempt(
        !job.invoiceId,
        async () => {
          await saveQuote(ctx, job.quoteId, {
            ...(await getQuote(ctx, job.quoteId)).content,
            lines: [line(String(n + 1))],
          });
          job.ttc = (n + 1) * 120;
        },
        'no longer be edited',
      ),
    send: (ctx, job) =>
      attempt(!job.invoiceId, () => markSent(ctx, job.quoteId), 'no longer be edited'),
    sign: (ctx, job) =>
      attempt(
        !job.invoiceId,
        async () => (job.invoiceId = await note(await sign(ctx, job.quoteId))),
        'no longer be edited',
      ),
    async pay(ctx, job, n) {
      if (!job.invoiceId) return;
      const amount = cents(1 + n * 40);
      await attempt(
        amount <= (job.credited ? job.paid : job.ttc - job.paid),
        async () => {
          await settle(ctx, job.invoiceId, { date: today(ctx), means: 'transfer', amount });
          job.paid += job.credited ? -amount : amount;
          model.payments++;
        },
        'more than',
      );
    },
    credit: (ctx, job) =>
      job.invoiceId &&
      attempt(
        !job.credited,
        async () => (job.credited = Boolean(await note(await creditInvoice(ctx, job.invoiceId)))),
        'cancelled again',
      ),
    photo: (ctx, job) => addMedia(ctx, job.projectId, 'photo', picture).then(() => job.photos++),
    remove: (ctx, job) =>
      attempt(
        !job.invoiceId,
        () =>
          deleteCustomer(ctx, job.customerId).then(() =>
            model.jobs.splice(model.jobs.indexOf(job), 1),
          ),
        'has an invoice',
      ),
    async wait(ctx, _, n) {
      device.setTime(new Date((time += (n % 20) * 86_400_000)).toISOString());
      await syncPurchases(ctx);
    },
    async backUp() {
      const path = join(shelf, `${backups.length % 3}.tar`);
      copyFileSync(await backUp(device), path);
      backups.push({ path, model: structuredClone(model) });
    },
    async restore(ctx, _, n) {
      const backup = backups.at(-1 - (n % 2));
      if (!backup) return;
      await attempt(
        Object.keys(model.issued).every((number) => number in backup.model.issued),
        async () => {
          await restore(ctx, backup.path);
          undoable = { model, kept: kept(backup.model) };
          model = structuredClone(backup.model);
        },
        'lacks invoice',
      );
    },
    undo: (ctx) =>
      attempt(
        undoable?.kept === kept(model),
        async () => {
          await undoRestore(ctx);
          [model, undoable] = [undoable.model, null];
        },
        /no longer/,
      ),
    async move() {
      const [old, path] = [device, await backUp(device)];
      device = await open(false);
      await restore(device.ctx, path);
      expect(await dump(device.ctx)).toEqual(await dump(old.ctx));
      await old.close();
      await restore(device.ctx, await backUp(device));
      undoable = { model: structuredClone(model), kept: kept(model) };
    },
  };

  const names = Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name));
  const steps = await fc.sample(fc.noBias(fc.tuple(fc.constantFrom(...names), fc.nat(999))), {
    numRuns: scaled(80, 1000),
  });
  for (const [name, n] of steps) {
    const job = model.jobs.at(-1 - (n % Math.min(6, model.jobs.length || 1)));
    await actions[job ? name : 'job'](device.ctx, job, n);

    const { ctx } = device;
    const { invoices, quotes, media } = await dump(ctx);
    expect(
      Object.fromEntries(invoices.map(({ number, pdfSha256 }) => [number, pdfSha256])),
      name,
    ).toEqual(model.issued);
    expect(
      quotes.map(({ id, totalTtc }) => [id, totalTtc]),
      name,
    ).toEqual(model.jobs.map(({ quoteId, ttc }) => [quoteId, ttc]));
    expect(media, name).toHaveLength(model.jobs.reduce((total, { photos }) => total + photos, 0));
    for (const { invoiceId, ttc, paid, credited } of model.jobs)
      if (invoiceId)
        expect((await getInvoice(ctx, invoiceId)).due, name).toBe((credited ? 0 : ttc) - paid);
    await expectSound(ctx);
  }
  if (scaled(0, 1))
    console.log(
      `${steps.length} actions, ${Object.keys(model.issued).length} invoices, ${backups.length} backups`,
    );
});
