import { wholeCreditNote } from '@/domain/freeze';
import type { FrozenInvoice } from '@/domain/frozenDocument';
import type { Cents } from '@/domain/money';
import { Refusal } from '@/domain/refusal';
import { getBlob } from '../blobs';
import type { Context } from '../context';
import { fromJson } from '../db/columns';
import type { Tables } from '../db/schema';
import { found } from '../found';
import { issueInvoice } from '../issuing/issueInvoice';
import { pdfFile } from '../pdf';
import type { OutgoingFile } from '../ports';
import { amountDue, invoiceStatus, type InvoiceStatus } from './balances';

const text = {
  notCreditable: {
    en: 'This document cannot be cancelled again.',
    fr: 'Ce document ne peut plus être annulé.',
  },
};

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
export async function getInvoicePdf(ctx: Context, id: string): Promise<OutgoingFile> {
  const { document, pdfSha256 } = await getInvoice(ctx, id);
  return pdfFile(document, await getBlob(ctx, pdfSha256));
}

export function isCreditable({ status }: Invoice): boolean {
  return status === 'issued' || status === 'paid';
}

/** Cancels an invoice with a credit note for all of it, whose id it returns. */
export async function creditInvoice(ctx: Context, id: string): Promise<string> {
  const { document, customerId, projectId, quoteId } = await getInvoice(ctx, id);
  return issueInvoice(ctx, {
    customerId,
    projectId,
    quoteId,
    creditNoteOf: id,
    draft: (reference) => wholeCreditNote(document, reference),
    async alongside(tx) {
      if (!isCreditable(await getInvoice(tx, id))) throw new Refusal(text.notCreditable);
    },
  });
}
