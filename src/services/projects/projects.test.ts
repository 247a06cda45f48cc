import { expect, test } from 'vitest';
import { openDevice } from '@tests/support/device';
import { customer, seedProject, seedQuote } from '@tests/support/records';
import { seedSigned } from '@tests/support/signed';
import { deleteCustomer, listCustomers } from '../customers/customers';
import { creditInvoice } from '../invoices/creditNotes';
import { getStudy, removeRoom, saveRoom } from '../rooms/rooms';
import { getProjectTotals, listHistory } from './projectFile';
import { listProjects } from './projectList';
import { deleteProject, moveProject, startJob } from './projectMoves';
import { getProject, updateProject } from './projects';

const site = { title: 'Gainable', siteAddress: customer.billingAddress, outdoorTempC: -5 };
const room = { name: 'Séjour', areaM2: 20, heightM: 2.5, indoorTempC: 20, coefWm3K: 1 };

test('search ignores accents, case, word order and spacing, and takes SQL signs as text', async () => {
  const { ctx } = await openDevice();
  await seedProject(ctx, { name: 'Zoé L’Étang', phone: '06.39.98.11.22' });
  await seedProject(ctx, { name: 'Émile Aubert', phone: '' });
  const names = async (search) => (await listCustomers(ctx, search, 9)).map(({ name }) => name);
  expect(await names('')).toEqual(['Émile Aubert', 'Zoé L’Étang']);
  for (const search of ["l'etang ZOE", '06 39 98 11', '0639981122'])
    expect(await names(search)).toEqual(['Zoé L’Étang']);
  expect(await names(`%' or 1=1 -- zz`)).toEqual([]);
  expect(await listProjects(ctx, { search: 'emile climat' })).toHaveLength(1);
});

test('an invoice, cancelled or not, protects its customer and project; others go with all they hold', async () => {
  const { ctx } = await openDevice();
  const kept = await seedSigned(ctx);
  await creditInvoice(ctx, kept.invoiceId);
  await expect(deleteCustomer(ctx, kept.customerId)).rejects.toThrow(/has an invoice/);
  await expect(deleteProject(ctx, kept.projectId)).rejects.toThrow(/signed document or an invoice/);
  expect(await getProjectTotals(ctx, kept.projectId)).toMatchObject({
    signed: 120000,
    invoiced: 0,
    due: 0,
  });
  await deleteCustomer(ctx, (await seedQuote(ctx)).customerId);
  expect(await ctx.db.selectFrom('quotes').select('id').execute()).toEqual([{ id: kept.quoteId }]);
});

test('closing and reopening keep the status that the quotes give, and the history tells it', async () => {
  const { ctx } = await openDevice();
  const { projectId } = await seedSigned(ctx);
  await moveProject(ctx, projectId, 'closed');
  expect(await listProjects(ctx, { activeOnly: true })).toEqual([]);
  await moveProject(ctx, projectId, 'reopened');
  expect((await getProject(ctx, projectId)).status).toBe('won');
  expect((await listHistory(ctx, 'projectId', projectId)).map(({ text }) => text.en)).toEqual([
    'Project reopened',
    'Project closed',
    'Invoice F-2027-0001 issued',
    'Quote D-2027-0001 signed by Hélène Exemple',
    'Quote D-2027-0001 created',
    'Project created',
  ]);
});

test('without Pro, ten projects are active and ten hold a study', async () => {
  const { ctx } = await openDevice();
  const ids = [];
  for (let count = 0; count < 10; count++) ids.push(await startJob(ctx, customer, site));
  const rooms = await Promise.all(ids.map((id) => saveRoom(ctx, id, null, room)));
  await expect(startJob(ctx, customer, site)).rejects.toMatchObject({ limit: 'activeProjects' });
  expect(await listCustomers(ctx, '', 99)).toHaveLength(10);
  await moveProject(ctx, ids[0], 'closed');
  const eleventh = await startJob(ctx, customer, site);
  await expect(moveProject(ctx, ids[0], 'reopened')).rejects.toMatchObject({
    limit: 'activeProjects',
  });
  await expect(saveRoom(ctx, eleventh, null, room)).rejects.toMatchObject({ limit: 'studies' });
  await removeRoom(ctx, rooms[0]);
  await saveRoom(ctx, eleventh, null, room);
});

test('a room follows the site’s temperature, and must be warmer than it', async () => {
  const { ctx } = await openDevice();
  const id = await startJob(ctx, customer, site);
  await saveRoom(ctx, id, null, room);
  await expect(saveRoom(ctx, id, null, { ...room, indoorTempC: -5 })).rejects.toThrow(
    /above the outdoor/,
  );
  await updateProject(ctx, id, { ...site, outdoorTempC: -10 });
  expect((await getStudy(ctx, id)).rooms).toMatchObject([{ lossW: 1500 }]);
});
