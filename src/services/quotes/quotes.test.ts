import { expect, test } from 'vitest';
import { openDevice } from '@tests/support/device';
import { pdfText } from '@tests/support/pdfText';
import { company, line, seedProject, seedQuote } from '@tests/support/records';
import { saveCompany } from '../company/company';
import { listQuotes } from '../documents/documentLists';
import { getProject } from '../projects/projects';
import { addToQuote } from './addToQuote';
import { getQuotePdf, listCopies } from './quoteCopies';
import { deleteDraft, duplicateQuote, markSent, refuseQuote } from './quoteMoves';
import { createQuote, getQuote, saveQuote } from './quotes';

const edit = async (ctx, id, changes) =>
  saveQuote(ctx, id, { ...(await getQuote(ctx, id)).content, ...changes });

test('editing a sent quote raises its revision once, and the copy as sent is kept', async () => {
  const { ctx } = await openDevice();
  const { quoteId } = await seedQuote(ctx);
  const sent = await markSent(ctx, quoteId);
  expect(await markSent(ctx, quoteId)).toEqual(sent);
  await edit(ctx, quoteId, { subject: 'Autre' });
  await edit(ctx, quoteId, { subject: 'Encore' });
  expect(await pdfText((await getQuotePdf(ctx, quoteId)).bytes)).toContain('révision 2');
  expect(await getQuotePdf(ctx, quoteId, (await listCopies(ctx, quoteId))[0].id)).toEqual(sent);
  await expect(deleteDraft(ctx, quoteId)).rejects.toThrow(/Only a draft/);
});

test('a quote expires without moving, is refused, and is duplicated under a new number', async () => {
  const { ctx, setTime } = await openDevice();
  const { quoteId, projectId } = await seedQuote(ctx);
  const status = async () => (await getProject(ctx, projectId)).status;
  await markSent(ctx, quoteId);
  expect(await status()).toBe('quoted');
  setTime('2027-02-06T09:00:00Z');
  expect(await listQuotes(ctx, { search: 'HELENE 0001' })).toMatchObject([
    { status: 'sent', expired: true },
  ]);
  await refuseQuote(ctx, quoteId);
  expect(await status()).toBe('lost');
  const copy = await getQuote(ctx, await duplicateQuote(ctx, quoteId));
  expect(copy).toMatchObject({
    number: 'D-2027-0002',
    status: 'draft',
    content: { issueDate: '2027-02-06', lines: [{ unitHt: 100000 }] },
  });
  expect(await status()).toBe('survey');
});

test.each([
  [[], /at least one line/],
  [[line('900', { vatRate: '10' }), line('-50')], /less than zero/],
])('a quote that does not add up cannot be sent', async (lines, reason) => {
  const { ctx } = await openDevice();
  await expect(markSent(ctx, (await seedQuote(ctx, { lines })).quoteId)).rejects.toThrow(reason);
});

test('adding a set again replaces its lines, and keeps an edited price', async () => {
  const { ctx } = await openDevice();
  await saveCompany(ctx, { ...company, defaultVat: '10' });
  const { projectId } = await seedProject(ctx);
  const unit = (modelId) => line('500', { kind: 'equipment', modelId });
  const id = await addToQuote(ctx, projectId, 'set', [unit('a'), unit('b')]);
  const [first, second] = (await getQuote(ctx, id)).content.lines;
  await edit(ctx, id, { lines: [{ ...first, unitHt: 1 }, second, line('70')] });
  expect(await addToQuote(ctx, projectId, 'set', [unit('a'), unit('c')])).toBe(id);
  expect((await getQuote(ctx, id)).content.lines).toMatchObject([
    { modelId: 'a', unitHt: 1 },
    { modelId: 'c', vatRate: '20' },
    { unitHt: 7000 },
  ]);
});

test('a draft follows a change of VAT regime', async () => {
  const { ctx } = await openDevice();
  const { quoteId } = await seedQuote(ctx);
  await saveCompany(ctx, { ...company, vatRegime: 'franchise', defaultVat: '0' });
  const words = await pdfText((await getQuotePdf(ctx, quoteId)).bytes);
  expect(words).toContain('TVA non applicable, art. 293 B du CGI');
  expect(words).not.toContain('1 200,00');
});

test('quotes need a profile, and stay readable but not editable from day 15 of the trial', async () => {
  const bare = await openDevice({ onboarded: false });
  await expect(seedQuote(bare.ctx)).rejects.toThrow(/company profile/);
  const { ctx, setTime } = await openDevice({ licence: 'trial' });
  const { quoteId, projectId } = await seedQuote(ctx);
  setTime('2027-01-19T22:00:00Z');
  await edit(ctx, quoteId, { subject: 'Jour 14' });
  for (const time of ['2027-01-19T23:00:00Z', '2027-01-07T09:00:00Z']) {
    setTime(time);
    await expect(createQuote(ctx, projectId)).rejects.toMatchObject({ limit: 'documents' });
    await expect(edit(ctx, quoteId, {})).rejects.toMatchObject({ limit: 'documents' });
  }
  expect(await pdfText((await getQuotePdf(ctx, quoteId)).bytes)).toContain('Jour 14');
});
