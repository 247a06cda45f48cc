import { expect, test } from 'vitest';
import { openDevice } from '@tests/support/device';
import { customer, line, seedProject } from '@tests/support/records';
import { sign } from '@tests/support/signed';
import { createCustomer, updateCustomer } from '../customers/customers';
import { creditInvoice } from '../invoices/creditNotes';
import { listProjects } from '../projects/projectList';
import { createQuote } from '../quotes/quotes';
import { listInvoices, listQuotes } from './documentLists';

test.each([0, 120])('a search reads numbers and customers, among %i namesakes', async (others) => {
  const { ctx } = await openDevice();
  for (let n = 0; n < others; n++) await createCustomer(ctx, { ...customer, name: 'Zoé Martel' });
  const invoices = [];
  for (const name of ['Éloi Martin', 'Zoé Marchand']) {
    const { customerId, projectId } = await seedProject(ctx);
    await updateCustomer(ctx, customerId, { ...customer, name });
    invoices.push(await sign(ctx, await createQuote(ctx, projectId, { lines: [line('100')] })));
  }
  await creditInvoice(ctx, invoices[0]);
  const ranks = async (list, filter) =>
    (await list(ctx, filter)).map(({ number }) => +number.slice(-4));

  expect(await ranks(listQuotes, { search: 'MAR' })).toEqual([2, 1]);
  expect(await ranks(listQuotes, { search: 'mar', limit: 1 })).toEqual([2]);
  expect(await ranks(listQuotes, { search: 'd-2027-0001' })).toEqual([1]);
  expect(await ranks(listQuotes, { search: 'zoe 0001' })).toEqual([]);
  expect(await ranks(listQuotes, { search: "marz%'" })).toEqual([]);
  expect(await ranks(listInvoices, { search: 'eloi 2027' })).toEqual([3, 1]);
  expect(await ranks(listInvoices, { search: 'mar', status: 'cancelled' })).toEqual([1]);
  expect(await ranks(listInvoices, { status: 'issued', dueBefore: '2099-01-01' })).toEqual([2]);
  expect(await ranks(listInvoices, { status: 'issued', dueBefore: '2027-01-01' })).toEqual([]);
  expect(await listProjects(ctx, { search: 'zoé' })).toMatchObject([
    { customerName: 'Zoé Marchand' },
  ]);
});
