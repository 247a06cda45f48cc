import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { openDevice } from '@tests/support/device';
import { pdfText } from '@tests/support/pdfText';
import { seedSigned } from '@tests/support/signed';
import { chainedText } from '@/domain/payment';
import { listInvoices } from '../documents/documentLists';
import { creditInvoice } from '../invoices/creditNotes';
import { getInvoice, getInvoicePdf } from '../invoices/invoices';
import { listEntries, reverseEntry, settle } from './payments';

const payment = (amount, date = '2027-01-06') => ({ date, means: 'transfer', amount });

test('an invoice is paid in parts, never beyond its total, and a mistake is reversed once', async () => {
  const { ctx } = await openDevice();
  const { invoiceId } = await seedSigned(ctx);
  await settle(ctx, invoiceId, payment(20000));
  await expect(settle(ctx, invoiceId, payment(100001))).rejects.toThrow(/more than the 1000.00/);
  await expect(settle(ctx, invoiceId, payment(1, '2027-01-07'))).rejects.toThrow(/after today/);
  await settle(ctx, invoiceId, payment(100000));
  expect(await getInvoice(ctx, invoiceId)).toMatchObject({ status: 'paid', due: 0 });
  await reverseEntry(ctx, invoiceId, 1);
  await expect(reverseEntry(ctx, invoiceId, 1)).rejects.toThrow(/reversed again/);
  expect(await getInvoice(ctx, invoiceId)).toMatchObject({ status: 'issued', due: 20000 });
  const entries = await listEntries(ctx, invoiceId);
  expect(entries.map(({ hash }) => hash)).toEqual(
    entries.map((entry, index) =>
      createHash('sha256')
        .update(chainedText(entry, entries[index - 1]?.hash ?? ''))
        .digest('hex'),
    ),
  );
  await expect(ctx.db.deleteFrom('payments').execute()).rejects.toThrow(/frozen/);
});

test('a credit note cancels its invoice once, cites it, and leaves what was paid to refund', async () => {
  const { ctx } = await openDevice();
  const { invoiceId } = await seedSigned(ctx);
  await settle(ctx, invoiceId, payment(20000));
  const [first, second] = await Promise.allSettled([
    creditInvoice(ctx, invoiceId),
    creditInvoice(ctx, invoiceId),
  ]);
  expect(second.reason.message).toMatch(/cancelled again/);
  await expect(creditInvoice(ctx, first.value)).rejects.toThrow(/cancelled again/);
  expect(await pdfText((await getInvoicePdf(ctx, first.value)).bytes)).toMatch(
    /AVOIR.*F-2027-0002.*F-2027-0001 du 06\/01\/2027.*1 200,00 €/,
  );
  expect(await getInvoice(ctx, invoiceId)).toMatchObject({ status: 'cancelled', due: -20000 });
  await settle(ctx, invoiceId, payment(20000));
  expect((await getInvoice(ctx, invoiceId)).due).toBe(0);
  expect(await listInvoices(ctx, { status: 'cancelled' })).toMatchObject([
    { number: 'F-2027-0001' },
  ]);
});
