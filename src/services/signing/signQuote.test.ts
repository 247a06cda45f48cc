import { sql } from 'kysely';
import { afterEach, expect, test, vi } from 'vitest';
import { openDevice } from '@tests/support/device';
import { pdfText } from '@tests/support/pdfText';
import { company, customer, drawing, line, seedQuote } from '@tests/support/records';
import { seedSigned, sign, signer } from '@tests/support/signed';
import { saveCompany } from '../company/company';
import { updateCustomer } from '../customers/customers';
import { listInvoices } from '../documents/documentLists';
import { getInvoice, getInvoicePdf } from '../invoices/invoices';
import { setStartingNumber } from '../numbering';
import { getProject } from '../projects/projects';
import { getQuotePdf } from '../quotes/quoteCopies';
import { deleteDraft } from '../quotes/quoteMoves';
import { createQuote, getQuote, saveQuote } from '../quotes/quotes';
import { prepareOffer, signQuote } from './signQuote';

const numbers = async (ctx) => (await listInvoices(ctx, {})).map(({ number }) => number).reverse();

afterEach(() => void vi.unstubAllEnvs());

test('signing locks the quote, wins the project and issues one invoice that hides the costs', async () => {
  const { ctx } = await openDevice();
  const { quoteId, projectId, invoiceId } = await seedSigned(ctx, {
    lines: [line('1000', { costHt: 77777 })],
  });
  const quote = await getQuote(ctx, quoteId);
  const { document } = await getInvoice(ctx, invoiceId);
  expect([quote.status, (await getProject(ctx, projectId)).status]).toEqual(['signed', 'won']);
  expect(document).toMatchObject({
    number: 'F-2027-0001',
    completionDate: '2027-02-05',
    dueDate: '2027-03-07',
    totals: { totalTtc: 120000 },
  });
  expect(JSON.stringify(document)).not.toMatch(/costHt|markupPct/);
  expect(await pdfText((await getQuotePdf(ctx, quoteId)).bytes)).toContain(
    'Signé le 06/01/2027 10:00',
  );
  await expect(saveQuote(ctx, quoteId, quote.content)).rejects.toThrow(/no longer be edited/);
});

test('a name, a drawing and the quote as shown are required', async () => {
  const { ctx } = await openDevice();
  const { quoteId } = await seedQuote(ctx);
  const offer = await prepareOffer(ctx, quoteId);
  await expect(signQuote(ctx, offer, { name: '  ', drawing })).rejects.toThrow(/Fill in/);
  await expect(
    signQuote(ctx, offer, { name: 'A', drawing: { ...drawing, paths: [] } }),
  ).rejects.toThrow(/Sign in the box/);
  await expect(signQuote(ctx, offer, { ...signer, consents: [] })).rejects.toThrow(
    /tick the required/,
  );
  await saveQuote(ctx, quoteId, { ...(await getQuote(ctx, quoteId)).content, lines: [line('5')] });
  await expect(signQuote(ctx, offer, signer)).rejects.toThrow(/changed meanwhile/);
  expect(await numbers(ctx)).toEqual([]);
});

test('the series goes on to the end of the year, then starts again on the local date', async () => {
  const { ctx, setTime } = await openDevice({ at: '2026-12-31T10:00:00Z' });
  await setStartingNumber(ctx, 'F', 43);
  await seedSigned(ctx);
  await expect(setStartingNumber(ctx, 'F', 1)).rejects.toThrow(/has begun/);
  setTime('2026-12-31T23:30:00Z');
  const { invoiceId } = await seedSigned(ctx, { completionDate: '2026-12-31' });
  expect((await getInvoice(ctx, invoiceId)).document).toMatchObject({
    issueDate: '2027-01-01',
    dueDate: '2027-01-31',
  });
  expect(await numbers(ctx)).toEqual(['F-2026-0043', 'F-2027-0001']);
});

test('a clock set back is named, and uses no number', async () => {
  const { ctx, setTime } = await openDevice();
  await seedSigned(ctx);
  setTime('2027-01-04T09:00:00Z');
  await expect(seedSigned(ctx)).rejects.toThrow(/before your last invoice \(06\/01\/2027\)/);
  expect(await numbers(ctx)).toEqual(['F-2027-0001']);
});

test('a double tap, a deleted draft and simultaneous signings leave no hole and no twin', async () => {
  const { ctx } = await openDevice();
  const { quoteId, projectId } = await seedQuote(ctx);
  const taps = await Promise.allSettled([sign(ctx, quoteId), sign(ctx, quoteId)]);
  expect(taps.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  await deleteDraft(ctx, await createQuote(ctx, projectId));
  await Promise.all(
    Array.from({ length: 8 }, async () =>
      sign(ctx, await createQuote(ctx, projectId, { lines: [line()] })),
    ),
  );
  expect(await numbers(ctx)).toEqual(
    Array.from({ length: 9 }, (_, index) => `F-2027-000${index + 1}`),
  );
});

test('failing any one statement of a signing leaves nothing of it behind', async () => {
  let countdown = Infinity;
  const { ctx } = await openDevice({
    beforeStatement(statement) {
      if (statement !== 'ROLLBACK' && --countdown === 0)
        throw new Error('database or disk is full');
    },
  });
  const { quoteId } = await seedQuote(ctx);
  const offer = await prepareOffer(ctx, quoteId);
  let failures = 0;
  for (;;) {
    countdown = failures + 1;
    const error = await signQuote(ctx, offer, signer).then(
      () => null,
      (thrown) => thrown,
    );
    countdown = Infinity;
    if (!error) break;
    failures++;
    expect(error.message).toMatch(/disk is full/);
    expect((await getQuote(ctx, quoteId)).status).toBe('draft');
    expect(await ctx.db.selectFrom('blobs').select('sha256').execute()).toEqual([]);
  }
  expect(failures).toBeGreaterThan(15);
  expect(await numbers(ctx)).toEqual(['F-2027-0001']);
});

test('an invoice keeps its bytes when the customer and the firm change, and the next quote follows', async () => {
  const { ctx } = await openDevice();
  const { invoiceId, customerId, projectId } = await seedSigned(ctx);
  const before = await getInvoicePdf(ctx, invoiceId);
  await saveCompany(ctx, { ...company, name: 'Froid Nouveau' });
  await updateCustomer(ctx, customerId, {
    ...customer,
    billingAddress: { street: '1 quai Neuf', postcode: '44000', city: 'Nantes' },
  });
  expect(await getInvoicePdf(ctx, invoiceId)).toEqual(before);
  const next = await pdfText(
    (await getQuotePdf(ctx, await createQuote(ctx, projectId, { lines: [line()] }))).bytes,
  );
  expect(next).toMatch(/Froid Nouveau.*1 quai Neuf/);
});

test.each([
  'update invoices set totalTtc = 1',
  'delete from invoices',
  'update quotes set totalTtc = 1',
  'delete from quoteCopies',
  `update blobs set bytes = x'00'`,
  'delete from blobs',
  'delete from customers',
])('the database refuses "%s"', async (statement) => {
  const { ctx } = await openDevice();
  await seedSigned(ctx);
  await expect(sql.raw(statement).execute(ctx.db)).rejects.toThrow(/frozen|FOREIGN KEY/);
});

test.each(['Europe/Paris', 'America/Martinique', 'Indian/Reunion'])(
  'a draft keeps its dates in %s',
  async (zone) => {
    const { ctx } = await openDevice({ at: '2027-03-15T12:00:00Z' });
    const { quoteId } = await seedQuote(ctx);
    vi.stubEnv('TZ', zone);
    await saveQuote(ctx, quoteId, (await getQuote(ctx, quoteId)).content);
    expect((await getQuote(ctx, quoteId)).content).toMatchObject({
      issueDate: '2027-03-15',
      validUntil: '2027-04-14',
    });
  },
);
