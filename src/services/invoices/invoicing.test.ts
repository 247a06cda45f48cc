import * as fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openDevice } from '@tests/support/device';
import { pdfText } from '@tests/support/pdfText';
import {
  business,
  company,
  customer,
  fullCompany,
  line,
  seedProject,
} from '@tests/support/records';
import { seedSigned } from '@tests/support/signed';
import { facturXml } from '@/documents/facturX';
import { transferText } from '@/documents/paymentCode';
import { missingMentions } from '@/domain/legal/missingMentions';
import { centsToDecimal } from '@/domain/money';
import { quoteTotals } from '@/domain/quote';
import { withVat } from '@/domain/quoteEditing';
import { Refusal } from '@/domain/refusal';
import { formatMoney } from '@/i18n/format';
import { saveCompany } from '../company/company';
import { listInvoices } from '../documents/documentLists';
import { listToChase } from '../documents/reminders';
import { checkJournal, exportAccounts } from '../payments/accounts';
import { settle } from '../payments/payments';
import { getProject } from '../projects/projects';
import { getQuotePdf, listCopies } from '../quotes/quoteCopies';
import { getQuote, newContent } from '../quotes/quotes';
import { creditInvoice } from './creditNotes';
import {
  correctInvoice,
  deleteInvoiceDraft,
  createInvoiceDraft,
  getInvoiceDraft,
  issueDraft,
  saveInvoiceDraft,
} from './invoiceDrafts';
import { getInvoice, getInvoicePdf } from './invoices';
import { issueBalance, recordWithdrawal } from './quoteInvoicing';

const pay = (ctx, id, amount) => settle(ctx, id, { date: '2027-01-06', means: 'cheque', amount });
const unlessRefused = (work) =>
  work.catch((error) => (error instanceof Refusal ? null : Promise.reject(error)));
const retype = async (ctx, id, lines) =>
  saveInvoiceDraft(ctx, id, { ...(await getInvoiceDraft(ctx, id)).content, lines });

test('whatever is credited, the balance completes the quote at every rate, and editor, PDF and XML agree', async () => {
  const { ctx } = await openDevice({ licence: 'pro' });
  const anyLine = fc.tuple(
    fc.integer({ min: 10_000, max: 500_000 }),
    fc.constantFrom('5.5', '10', '20'),
    fc.constantFrom('1', '2.375'),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyLine, { minLength: 1, maxLength: 4 }),
      fc.integer({ min: 1, max: 100 }),
      fc.nat(5000),
      fc.nat(60_000),
      async (typed, percent, discountHt, credit) => {
        const lines = typed.map(([unitHt, vatRate, qty]) => line('0', { unitHt, vatRate, qty }));
        const { quoteId, invoiceId } = await seedSigned(ctx, {
          lines,
          discountHt,
          deposit: { kind: 'percent', percent: String(percent) },
        });
        await unlessRefused(
          creditInvoice(ctx, invoiceId, { bases: { [lines[0].vatRate]: credit } }),
        );
        const balances = await Promise.all([
          unlessRefused(issueBalance(ctx, quoteId)),
          unlessRefused(issueBalance(ctx, quoteId)),
        ]);
        expect(balances.filter(Boolean)).toHaveLength(1);
        const net = async () => {
          const documents = await Promise.all(
            (await listInvoices(ctx, { quoteId })).map(
              async ({ id }) => (await getInvoice(ctx, id)).document,
            ),
          );
          const at = (rate, part) =>
            documents.reduce(
              (sum, { kind, totals }) =>
                sum +
                (kind === 'creditNote' ? -1 : 1) *
                  (totals.byRate.find((each) => each.rate === rate)?.[part] ?? 0),
              0,
            );
          return quoteTotals({ lines, discountHt }).byRate.map(({ rate }) => ({
            rate,
            base: at(rate, 'base'),
            vat: at(rate, 'vat'),
          }));
        };
        expect(await net()).toEqual(quoteTotals({ lines, discountHt }).byRate);
        const { document } = await getInvoice(ctx, balances.find(Boolean));
        expect(facturXml(document)).toContain(
          `<ram:GrandTotalAmount>${centsToDecimal(document.totals.totalTtc)}<`,
        );
        expect(await pdfText((await getInvoicePdf(ctx, balances.find(Boolean))).bytes)).toContain(
          `Total TTC ${formatMoney(document.totals.totalTtc, 'fr').replace(/\s/g, ' ')}`,
        );
        await recordWithdrawal(ctx, quoteId);
        expect((await net()).filter(({ base, vat }) => base !== 0 || vat !== 0)).toEqual([]);
      },
    ),
    { numRuns: 8 },
  );
});

test('partial credit notes never exceed their invoice, and the last one takes the odd cent', async () => {
  const { ctx } = await openDevice();
  const { invoiceId } = await seedSigned(ctx, { lines: [line('0.06')] });
  await creditInvoice(ctx, invoiceId, { bases: { 20: 2 } });
  await expect(creditInvoice(ctx, invoiceId, { bases: { 20: 5 } })).rejects.toThrow(
    /cannot exceed/,
  );
  await creditInvoice(ctx, invoiceId, { bases: { 20: 2 } });
  await creditInvoice(ctx, invoiceId, { bases: { 20: 2 } });
  expect(await getInvoice(ctx, invoiceId)).toMatchObject({ status: 'cancelled', due: 0 });
});

test('at home: notice, form, evidence and seven days without payment; an urgent repair has no wait', async () => {
  const { ctx } = await openDevice();
  const deposit = { kind: 'percent', percent: '30' };
  const { quoteId, invoiceId, projectId } = await seedSigned(ctx, {
    lines: [line('1000', { kind: 'equipment' })],
    deposit,
  });
  const shown = await getQuotePdf(
    ctx,
    quoteId,
    (await listCopies(ctx, quoteId)).find(({ purpose }) => purpose === 'shown').id,
  );
  const words = await pdfText((await getQuotePdf(ctx, quoteId)).bytes);
  expect(words).toMatch(
    /possession du bien.*FORMULAIRE DE RÉTRACTATION.*Preuve de signature.*voie électronique/,
  );
  expect(words).toContain(await ctx.hashing.sha256(shown.bytes));
  expect(words).not.toContain('Je demande que les travaux');
  expect((await getInvoice(ctx, invoiceId)).document).toMatchObject({
    kind: 'deposit',
    payableFrom: '2027-01-14',
    dueDate: '2027-01-14',
  });
  await pay(ctx, invoiceId, 36000);
  await recordWithdrawal(ctx, quoteId);
  expect([
    (await getInvoice(ctx, invoiceId)).due,
    (await getProject(ctx, projectId)).status,
    (await getQuote(ctx, quoteId)).status,
  ]).toEqual([-36000, 'lost', 'signed']);
  await expect(issueBalance(ctx, quoteId)).rejects.toThrow(/Nothing is left/);
  const urgent = await seedSigned(ctx, { place: 'urgent', deposit });
  expect((await getInvoice(ctx, urgent.invoiceId)).document).toMatchObject({
    payableFrom: null,
    dueDate: '2027-01-06',
  });
  await expect(recordWithdrawal(ctx, urgent.quoteId)).rejects.toThrow(
    /Only a quote signed at home/,
  );
});

test('a correction carries the payments over, and cannot exceed the quote', async () => {
  const { ctx } = await openDevice();
  const { invoiceId } = await seedSigned(ctx, { discountHt: 10000 });
  await pay(ctx, invoiceId, 30000);
  const draft = await correctInvoice(ctx, invoiceId);
  expect(quoteTotals((await getInvoiceDraft(ctx, draft)).content).totalTtc).toBe(108000);
  await retype(ctx, draft, [line('900.01')]);
  await expect(issueDraft(ctx, draft)).rejects.toThrow(/more than the signed quote/);
  await retype(ctx, draft, [line('900', { vatRate: '10' })]);
  expect(await getInvoice(ctx, await issueDraft(ctx, draft))).toMatchObject({
    due: 69000,
    document: { number: 'F-2027-0003' },
  });
  expect(await getInvoice(ctx, invoiceId)).toMatchObject({ status: 'cancelled', due: 0 });
  expect(await checkJournal(ctx)).toEqual({ count: 3, brokenAt: null });
  await sql`drop trigger payments_no_update`.execute(ctx.db);
  await sql`update payments set amount = 1 where rank = 2`.execute(ctx.db);
  expect((await checkJournal(ctx)).brokenAt).toBe(2);
});

test('an invoice with no quote is chased once overdue, and exported with no live formula', async () => {
  const { ctx, setTime } = await openDevice();
  await saveCompany(ctx, fullCompany);
  const draft = await createInvoiceDraft(
    ctx,
    (await seedProject(ctx, { ...business, name: '=1+1;"é"' })).projectId,
  );
  await retype(ctx, draft, [line('1234.5')]);
  const id = await issueDraft(ctx, draft);
  expect(transferText((await getInvoice(ctx, id)).document)).toBe(
    'BCD\n002\n1\nSCT\n\nClim Exemple\nFR7630006000011234567890189\nEUR1481.40\n\n\nF-2027-0001',
  );
  await creditInvoice(ctx, id, { bases: { 20: 1000 } });
  await pay(ctx, id, 5000);
  expect(await listToChase(ctx)).toEqual([]);
  setTime('2027-02-06T09:00:00Z');
  expect(await listToChase(ctx)).toMatchObject([{ id, overdue: true }]);
  const files = unzipSync(
    (await exportAccounts(ctx, { from: '2027-01-01', to: '2027-01-31' })).bytes,
  );
  expect(files['factures/F-2027-0001.pdf']).toEqual((await getInvoicePdf(ctx, id)).bytes);
  expect(strFromU8(files['ventes.csv']).split('\r\n').slice(1)).toEqual([
    `06/01/2027;F-2027-0001;Facture;"'=1+1;""é""";20;1234,50;246,90;1481,40;`,
    `06/01/2027;F-2027-0002;Avoir;"'=1+1;""é""";20;-10,00;-2,00;-12,00;`,
  ]);
  expect(strFromU8(files['paiements.csv'])).toContain('Chèque;50,00');
});

test('the job’s answers set the rates, and mentions are asked for only where they apply', async () => {
  const { ctx } = await openDevice();
  const content = {
    ...(await newContent(ctx, (await seedProject(ctx)).projectId)),
    lines: ['equipment', 'supply', 'labour'].map((kind) => line('1', { kind })),
  };
  const rates = (job) =>
    withVat(content, { job }, company)
      .lines.map(({ vatRate }) => vatRate)
      .join(' ');
  expect(['recent', 'install', 'repair', 'qualifying'].map(rates)).toEqual([
    '20 20 20',
    '20 20 10',
    '10 10 10',
    '5.5 5.5 5.5',
  ]);
  const places = (firm, buyer) =>
    missingMentions(firm, { ...customer, ...buyer }, content).map(({ place }) => place);
  expect(places(fullCompany, {})).toEqual(['insuranceSha256', 'quote']);
  expect([
    places(company, {}).includes('mediator'),
    places(company, business).includes('mediator'),
  ]).toEqual([true, false]);
});

test('a deposit corrected to a rate that the quote lacks still leaves a balance that adds up', async () => {
  const { ctx } = await openDevice();
  const { quoteId, invoiceId } = await seedSigned(ctx, {
    deposit: { kind: 'percent', percent: '30' },
  });
  const draftId = await correctInvoice(ctx, invoiceId);
  const { content } = await getInvoiceDraft(ctx, draftId);
  await saveInvoiceDraft(ctx, draftId, {
    ...content,
    lines: content.lines.map((each) => ({ ...each, vatRate: '10' })),
  });
  await issueDraft(ctx, draftId);
  expect((await getInvoice(ctx, await issueBalance(ctx, quoteId))).document.totals).toMatchObject({
    totalHt: 70_000,
    totalTtc: 120_000 - 33_000,
  });
});

test('payments follow a quote that is invoiced again after its correction was abandoned', async () => {
  const { ctx } = await openDevice();
  const { quoteId, invoiceId } = await seedSigned(ctx);
  await settle(ctx, invoiceId, { date: '2027-01-06', means: 'transfer', amount: 20_000 });
  await deleteInvoiceDraft(ctx, await correctInvoice(ctx, invoiceId));
  const again = await issueBalance(ctx, quoteId);
  expect([(await getInvoice(ctx, invoiceId)).due, (await getInvoice(ctx, again)).due]).toEqual([
    0, 100_000,
  ]);
});
