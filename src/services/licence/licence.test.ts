import { expect, test } from 'vitest';
import { newGroup } from '@/domain/equipmentSet';
import { LicenceRefusal } from '@/domain/licence';
import { eurosToCents } from '@/domain/money';
import { FIRST_ROOM } from '@/domain/room';
import { openDevice } from '@tests/support/device';
import { commissioning, seedForm, signBoth } from '@tests/support/forms';
import { backUp } from '@tests/support/integrity';
import { customer, seedProject, seedQuote } from '@tests/support/records';
import { seedSigned, sign } from '@tests/support/signed';
import { getCatalogue } from '../catalogue/catalogue';
import { today } from '../context';
import { createSet, saveSet } from '../equipment/equipmentSets';
import { creditInvoice } from '../invoices/creditNotes';
import { createInvoiceDraft } from '../invoices/invoiceDrafts';
import { peekNumber } from '../numbering';
import { exportAccounts } from '../payments/accounts';
import { settle } from '../payments/payments';
import { loadExample, removeExample } from '../projects/example';
import { moveProject } from '../projects/projectMoves';
import { createProject } from '../projects/projects';
import { getQuotePdf } from '../quotes/quoteCopies';
import { createQuote, getQuote, saveQuote } from '../quotes/quotes';
import { saveRoom } from '../rooms/rooms';
import { getLicenceStatus } from './licence';
import { buy, restorePurchases } from './store';

const room = { ...FIRST_ROOM, name: 'Séjour', areaM2: 20 };
const LATER = '2027-02-15T09:00:00Z';
const DOCUMENTS = ['newQuote', 'editQuote', 'sign', 'newInvoice', 'creditNote'];
const PRO = ['secondOutdoor', 'fourthIndoor', 'proBrand', 'eleventhStudy', 'eleventhProject'];

test.each([
  ['trial', 'trial', null, PRO],
  ['expired', 'trial', LATER, [...DOCUMENTS, ...PRO]],
  ['lifetime', 'lifetime', LATER, PRO],
  ['pro', 'pro', null, []],
  ['lapsed Pro', 'pro', LATER, PRO],
] as const)('every limit: %s', async (_, licence, time, refused) => {
  const device = await openDevice({ licence });
  const { ctx } = device;
  const { invoiceId, customerId, projectId } = await seedSigned(ctx);
  const { quoteId } = await seedQuote(ctx);
  const { models } = await getCatalogue(ctx);
  const setOf = (brand, ...slots) => {
    const [outdoor, indoor] = ['outdoor', 'indoor'].map(
      (kind) => models.find((model) => model.brand === brand && model.kind === kind).id,
    );
    return {
      brand,
      groups: slots.map((count) =>
        newGroup(outdoor, Array(count).fill({ modelId: indoor, roomId: null })),
      ),
    };
  };
  const newProject = () =>
    createProject(ctx, customerId, {
      title: 'Autre',
      siteAddress: customer.billingAddress,
      outdoorTempC: -5,
    });
  const proSet = licence === 'pro' && (await createSet(ctx, projectId, setOf('Gree', 5, 4)));
  if (time) device.setTime(time);

  // In this order. The first of each pair is the last that is free.
  const attempts = {
    read: () => getQuotePdf(ctx, quoteId),
    export: () => exportAccounts(ctx, { from: '2027-01-01', to: '2027-12-31' }),
    backup: () => backUp(device),
    payment: () =>
      settle(ctx, invoiceId, { date: today(ctx), means: 'transfer', amount: eurosToCents('1') }),
    form: async () => signBoth(ctx, await seedForm(ctx, { projectId }, commissioning)),
    newQuote: () => createQuote(ctx, projectId),
    editQuote: async () => saveQuote(ctx, quoteId, (await getQuote(ctx, quoteId)).content),
    sign: () => sign(ctx, quoteId),
    newInvoice: () => createInvoiceDraft(ctx, projectId),
    creditNote: () => creditInvoice(ctx, invoiceId),
    keepProData: async () => proSet && saveSet(ctx, proSet, setOf('Gree', 5, 3)),
    thirdIndoor: () => createSet(ctx, projectId, setOf('Daikin', 3)),
    secondOutdoor: () => createSet(ctx, projectId, setOf('Daikin', 1, 1)),
    fourthIndoor: () => createSet(ctx, projectId, setOf('Daikin', 4)),
    proBrand: () => createSet(ctx, projectId, setOf('Gree', 1)),
    async tenthStudy() {
      for (let count = 0; count < 10; count++) {
        const id = await newProject();
        await saveRoom(ctx, id, null, room);
        await moveProject(ctx, id, 'closed');
      }
    },
    eleventhStudy: () => saveRoom(ctx, projectId, null, room),
    async tenthProject() {
      for (let count = 2; count < 10; count++) await newProject();
    },
    eleventhProject: newProject,
  };
  const blocked = [];
  for (const [name, attempt] of Object.entries(attempts))
    await attempt().catch((error) =>
      error instanceof LicenceRefusal ? blocked.push(name) : Promise.reject(error),
    );
  expect(blocked).toEqual(refused);
});

test('Pro cannot come first, lasts 30 days past its last confirmation, and gains nothing from a clock set back', async () => {
  const { ctx, setTime } = await openDevice({ licence: 'trial' });
  const tierOn = async (day) => (
    setTime(`2027-${day}T12:00:00Z`),
    (await getLicenceStatus(ctx)).tier
  );
  await expect(buy(ctx, 'pro')).rejects.toThrow('one-time purchase first');
  await Promise.all([buy(ctx, 'lifetime'), getLicenceStatus(ctx)]);
  await buy(ctx, 'pro');
  expect([await tierOn('02-04'), await tierOn('02-06'), await tierOn('01-20')]).toEqual([
    'pro',
    'lifetime',
    'lifetime',
  ]);
  await tierOn('02-07');
  expect(await restorePurchases(ctx)).toBe(true);
  expect(await tierOn('03-08')).toBe('pro');
});

test('a subscriber whose clock once ran years ahead gets Pro back by restoring, and a trial gets nothing', async () => {
  for (const [products, tier] of [
    [['lifetime', 'pro'], 'pro'],
    [[], 'expired'],
  ]) {
    const { ctx, setTime } = await openDevice({ licence: 'trial' });
    const owned = {
      state: 'owned',
      expiresAt: '2028-01-06T09:00:00Z',
      acknowledge: async () => {},
    };
    const restore = async () => products.map((product) => ({ ...owned, product }));
    for (const year of [2027, 2037, 2027]) {
      setTime(`${year}-01-07T09:00:00Z`);
      await restorePurchases({ ...ctx, billing: { ...ctx.billing, restore } });
    }
    expect((await getLicenceStatus(ctx)).tier).toBe(tier);
  }
});

test('the example uses no number and no quota, cannot be signed, and goes without a trace', async () => {
  const { ctx } = await openDevice({ licence: 'trial' });
  await loadExample(ctx);
  const { id, number, totalTtc } = await ctx.db
    .selectFrom('quotes')
    .selectAll()
    .executeTakeFirstOrThrow();
  expect([number.slice(0, 7), totalTtc > 0, await peekNumber(ctx, 'D', today(ctx))]).toEqual([
    'EXEMPLE',
    true,
    'D-2027-0001',
  ]);
  await expect(sign(ctx, id)).rejects.toThrow('example project');
  for (let count = 0; count < 10; count++)
    await saveRoom(ctx, (await seedProject(ctx)).projectId, null, room);
  await removeExample(ctx);
  expect(await ctx.db.selectFrom('customers').select('id').execute()).toHaveLength(10);
  expect(await ctx.db.selectFrom('quotes').select('id').execute()).toEqual([]);
});
