import type { FrozenInvoice } from '@/domain/frozenDocument';
import type { Cents } from '@/domain/money';
import { getBlob } from '../blobs';
import type { Context } from '../context';
import { fromJson } from '../db/columns';
import type { Tables } from '../db/schema';
import { found } from '../found';
import { pdfFile, type DocumentFile } from '../pdf';
import { amountDue, invoiceStatus, type InvoiceStatus } from './balances';

export interface Invoice extends Pick<
  Tables['invoices'],
  'id' | 'customerId' | 'projectId' | 'quoteId' | 'creditNoteOf' | 'pdfSha256'
> {
  document: FrozenInvoice;
  status: InvoiceStatus;
  due: Cents;
}

export async function getInvoice(ctx: Context, id: string): Promise<Invoice> {
  const { snapshot, ...row } = found(
    await ctx.db
      .selectFrom('invoices')
      .select([
        'id',
        'customerId',
        'projectId',
        'quoteId',
        'creditNoteOf',
        'pdfSha256',
        'snapshot',
        invoiceStatus.as('status'),
        amountDue.as('due'),
      ])
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  return { ...row, document: fromJson(snapshot) };
}

/** The bytes stored at issue. */
export async function getInvoicePdf(ctx: Context, id: string): Promise<DocumentFile> {
  const { document, pdfSha256 } = await getInvoice(ctx, id);
  return pdfFile(ctx, document, await getBlob(ctx, pdfSha256));
}

export function isCreditable({ status }: Invoice): boolean {
  return status === 'issued' || status === 'paid';
}
