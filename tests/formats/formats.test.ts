// Each folder holds what a released version stored: a device's files, and its backup. They never change.
import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { analyse } from '@/domain/ducts/analysis';
import { getContents } from '@/services/backup/contents';
import { getCatalogue } from '@/services/catalogue/catalogue';
import { MIGRATIONS } from '@/services/db/schema';
import { listNetworks } from '@/services/ducts/networks';
import { getFormPdf } from '@/services/forms/signForm';
import { getInvoicePdf } from '@/services/invoices/invoices';
import { issueBalance } from '@/services/invoices/quoteInvoicing';
import { getLicenceStatus } from '@/services/licence/licence';
import { getQuotePdf } from '@/services/quotes/quoteCopies';
import { listRooms } from '@/services/rooms/rooms';
import { openDevice } from '../support/device';
import { dump, expectSound, restore } from '../support/integrity';
import { pdfText } from '../support/pdfText';

const formats = readdirSync('tests/formats').filter((name) => /^\d+$/.test(name));

test('every format has its files, and the migrations build what the last one holds', async () => {
  expect(formats.map(Number)).toEqual(MIGRATIONS.map((_, rank) => rank + 1));
  const schemaOf = async ({ ctx }) =>
    ctx.storage.connection.execute('select sql from sqlite_schema order by name', []);
  expect(
    await schemaOf(await openDevice({ copyOf: `tests/formats/${formats.at(-1)}/device` })),
  ).toEqual(await schemaOf(await openDevice()));
});

test.each(formats)('format %s opens whole, as a database and as a backup', async (format) => {
  const stored = await openDevice({ copyOf: `tests/formats/${format}/device` });
  const restored = await openDevice({ onboarded: false });
  await restore(restored.ctx, `tests/formats/${format}/backup.tar`);
  expect(await dump(restored.ctx)).toEqual(await dump(stored.ctx));

  const { ctx } = stored;
  const { quotes, forms } = await dump(ctx);
  const [{ id: quoteId, projectId }, draft] = quotes;
  await expectSound(ctx);
  expect(await getContents(ctx)).toEqual({
    company: 'Clim Exemple',
    customers: 1,
    projects: 2,
    quotes: 2,
    invoices: 2,
    payments: 1,
    forms: 3,
    media: 3,
  });
  expect((await getLicenceStatus(ctx)).tier).toBe('lifetime');
  expect((await getCatalogue(ctx)).models.find(({ own }) => own).reference).toBe('EX-25');
  expect((await listRooms(ctx, projectId)).map(({ lossW }) => lossW)).toEqual([1500, 750]);
  expect(
    (await listNetworks(ctx, projectId)).map(({ network }) => analyse(network).errors.length > 0),
  ).toEqual([true, false]);
  expect(await pdfText((await getQuotePdf(ctx, draft.id)).bytes)).toContain('Travaux en plus');
  for (const { id } of forms)
    expect(await pdfText((await getFormPdf(ctx, id)).bytes)).toContain('Hélène Exemple');
  expect(await pdfText((await getInvoicePdf(ctx, await issueBalance(ctx, quoteId))).bytes)).toMatch(
    /F-2027-0003.*Acompte déjà facturé/,
  );
});
