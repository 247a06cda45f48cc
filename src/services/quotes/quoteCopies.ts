import type { IsoInstant } from '@/domain/dates';
import { frozenQuote } from '@/domain/freeze';
import type { FrozenQuote } from '@/domain/frozenDocument';
import type { Quote } from '@/domain/quote';
import { getBlob, putBlob } from '../blobs';
import { now, type Context } from '../context';
import { fromJson, toJson } from '../db/columns';
import { freezeAnnexes } from '../forms/frozenForms';
import { pdfFile, renderPdf, type DocumentFile } from '../pdf';
import type { Bytes } from '../ports';
import { getParties } from '../projects/parties';
import { getSizingNote } from '../rooms/sizingNote';
import { getQuote } from './quotes';

export interface QuoteCopy {
  id: string;
  purpose: 'sent' | 'shown' | 'signed';
  revision: number;
  at: IsoInstant;
}

/** The quote as it would print now. */
export async function freezeQuote(ctx: Context, quote: Quote): Promise<FrozenQuote> {
  const sizing = quote.content.withSizingNote ? await getSizingNote(ctx, quote.projectId) : null;
  return frozenQuote(quote, await getParties(ctx, quote.projectId), {
    sizing,
    annexes: await freezeAnnexes(ctx, quote),
  });
}

export async function storeCopy(
  tx: Context,
  quoteId: string,
  purpose: QuoteCopy['purpose'],
  document: FrozenQuote,
  pdf: Bytes,
): Promise<void> {
  await tx.db
    .insertInto('quoteCopies')
    .values({
      id: tx.hashing.uuid(),
      quoteId,
      purpose,
      revision: document.revision,
      at: now(tx),
      pdfSha256: await putBlob(tx, pdf),
      logoSha256: document.seller.logoSha256,
      snapshot: toJson(document),
    })
    .execute();
}

export function listCopies(ctx: Context, quoteId: string): Promise<QuoteCopy[]> {
  return ctx.db
    .selectFrom('quoteCopies')
    .select(['id', 'purpose', 'revision', 'at'])
    .where('quoteId', '=', quoteId)
    .orderBy('at', 'desc')
    .execute();
}

/** The copy asked for, else the signed copy, else the quote as it stands. */
export async function getQuotePdf(
  ctx: Context,
  quoteId: string,
  copyId: string | null = null,
): Promise<DocumentFile> {
  const copy = await ctx.db
    .selectFrom('quoteCopies')
    .select(['snapshot', 'pdfSha256'])
    .where('quoteId', '=', quoteId)
    .where((row) => (copyId ? row('id', '=', copyId) : row('purpose', '=', 'signed')))
    .executeTakeFirst();
  if (copy) return pdfFile(ctx, fromJson(copy.snapshot), await getBlob(ctx, copy.pdfSha256));
  const document = await freezeQuote(ctx, await getQuote(ctx, quoteId));
  return pdfFile(ctx, document, await renderPdf(ctx, document));
}
