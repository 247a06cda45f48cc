import { requireReal } from '@/domain/example';
import { requireIssuable } from '@/domain/quoteChecks';
import { underRegime } from '@/domain/quoteEditing';
import { Refusal } from '@/domain/refusal';
import type { Message } from '@/i18n/message';
import { getCompany } from '../company/company';
import { now, transact, type Context } from '../context';
import { toJson } from '../db/columns';
import { pdfFile, renderPdf, type DocumentFile } from '../pdf';
import { recordEvent } from '../projects/projects';
import { freezeQuote, getQuotePdf, storeCopy } from './quoteCopies';
import { createQuote, getOpenQuote, getQuote } from './quotes';

const text = {
  changed: {
    en: 'The quote changed meanwhile. Read it again first.',
    fr: 'Le devis a changé entre-temps. Relisez-le d’abord.',
  },
  notDraft: {
    en: 'Only a draft can be deleted. Mark this quote refused instead.',
    fr: 'Seul un brouillon peut être supprimé. Marquez plutôt ce devis comme refusé.',
  },
  notSent: {
    en: 'Only a sent quote can be refused.',
    fr: 'Seul un devis envoyé peut être refusé.',
  },
  sent: (number: string): Message => ({ en: `Quote ${number} sent`, fr: `Devis ${number} envoyé` }),
  refused: (number: string): Message => ({
    en: `Quote ${number} refused`,
    fr: `Devis ${number} refusé`,
  }),
  deleted: (number: string): Message => ({
    en: `Draft ${number} deleted`,
    fr: `Brouillon ${number} supprimé`,
  }),
};

/** Refuses unless the quote is still open and as it was at that save. */
export async function requireUnchanged(tx: Context, id: string, saveCount: number): Promise<void> {
  if ((await getOpenQuote(tx, id)).saveCount !== saveCount) throw new Refusal(text.changed);
}

/** Marks a quote sent, keeps the copy as sent, and returns it. Sending it again unchanged gives that copy. */
export async function markSent(ctx: Context, id: string): Promise<DocumentFile> {
  const quote = await getOpenQuote(ctx, id);
  requireReal(quote.projectId);
  requireIssuable(quote.content);
  const current = await freezeQuote(ctx, quote);
  const earlier = await ctx.db
    .selectFrom('quoteCopies')
    .select(['id', 'snapshot'])
    .where('quoteId', '=', id)
    .where('revision', '=', quote.revision)
    .executeTakeFirst();
  if (earlier?.snapshot === toJson(current)) return getQuotePdf(ctx, id, earlier.id);
  // The customer's or the firm's details changed since this revision went out.
  const document = earlier ? { ...current, revision: quote.revision + 1 } : current;
  const pdf = await renderPdf(ctx, document);
  await transact(ctx, async (tx) => {
    await requireUnchanged(tx, id, quote.saveCount);
    await tx.db
      .updateTable('quotes')
      .set({ status: 'sent', sentAt: now(tx), revision: document.revision })
      .where('id', '=', id)
      .execute();
    await storeCopy(tx, id, 'sent', document, pdf);
    await recordEvent(tx, quote.projectId, text.sent(quote.number));
  });
  return pdfFile(ctx, document, pdf);
}

export function refuseQuote(ctx: Context, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const { status, projectId, number } = await getQuote(tx, id);
    if (status !== 'sent') throw new Refusal(text.notSent);
    await tx.db.updateTable('quotes').set({ status: 'refused' }).where('id', '=', id).execute();
    await recordEvent(tx, projectId, text.refused(number));
  });
}

/** A new draft with the same lines, a new number and today's dates. */
export async function duplicateQuote(ctx: Context, id: string): Promise<string> {
  const { projectId, content } = await getQuote(ctx, id);
  const { issueDate, validUntil, completionDate, ...kept } = underRegime(
    content,
    await getCompany(ctx),
  );
  return createQuote(ctx, projectId, kept);
}

export function deleteDraft(ctx: Context, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const { status, projectId, number } = await getQuote(tx, id);
    if (status !== 'draft') throw new Refusal(text.notDraft);
    await tx.db.deleteFrom('quotes').where('id', '=', id).execute();
    await recordEvent(tx, projectId, text.deleted(number));
  });
}
