import type { Parties } from '@/domain/freeze';
import { editableLines, typedInvoice } from '@/domain/invoicing';
import type { QuoteContent } from '@/domain/quote';
import { requireIssuable } from '@/domain/quoteChecks';
import { underRegime } from '@/domain/quoteEditing';
import { today, transact, type Context } from '../context';
import { fromJson, toJson } from '../db/columns';
import { found } from '../found';
import { issueInvoice } from '../issuing/issueInvoice';
import { requireLicence } from '../licence/licence';
import { carryPayments } from '../payments/payments';
import { getParties } from '../projects/parties';
import { newContent } from '../quotes/quotes';
import { creditInvoice } from './creditNotes';
import { getInvoice } from './invoices';
import { requireRoomFor } from './quoteInvoicing';

/** An invoice being typed. It has no number until it is issued. */
export interface InvoiceDraft extends Parties {
  id: string;
  replaces: string | null;
  content: QuoteContent;
}

async function insertDraft(
  tx: Context,
  id: string,
  projectId: string,
  replaces: string | null,
  start: Partial<QuoteContent>,
): Promise<void> {
  const content = {
    ...(await newContent(tx, projectId)),
    completionDate: today(tx),
    deposit: null,
    ...start,
  };
  await tx.db
    .insertInto('invoiceDrafts')
    .values({ id, projectId, replaces, content: toJson(content) })
    .execute();
}

export async function createInvoiceDraft(ctx: Context, projectId: string): Promise<string> {
  const id = ctx.hashing.uuid();
  await transact(ctx, (tx) => insertDraft(tx, id, projectId, null, {}));
  return id;
}

/** Cancels an invoice with a credit note, and opens its replacement, whose id it returns. */
export async function correctInvoice(ctx: Context, invoiceId: string): Promise<string> {
  const { document, projectId } = await getInvoice(ctx, invoiceId);
  const { subject, completionDate, vatTreatment, subsidies, orderNo } = document;
  const id = ctx.hashing.uuid();
  const start = {
    subject,
    completionDate,
    vatTreatment,
    subsidies,
    orderNo,
    lines: editableLines(document),
  };
  await creditInvoice(ctx, invoiceId, {
    alongside: (tx) => insertDraft(tx, id, found(projectId ?? undefined), invoiceId, start),
  });
  return id;
}

export async function getInvoiceDraft(ctx: Context, id: string): Promise<InvoiceDraft> {
  const { projectId, replaces, content } = found(
    await ctx.db.selectFrom('invoiceDrafts').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  const parties = await getParties(ctx, projectId);
  return { ...parties, id, replaces, content: underRegime(fromJson(content), parties.company) };
}

export async function listInvoiceDrafts(
  ctx: Context,
  projectId: string,
): Promise<{ id: string; subject: string }[]> {
  const rows = await ctx.db
    .selectFrom('invoiceDrafts')
    .selectAll()
    .where('projectId', '=', projectId)
    .execute();
  return rows.map(({ id, content }) => ({ id, subject: fromJson(content).subject }));
}

export async function saveInvoiceDraft(
  ctx: Context,
  id: string,
  content: QuoteContent,
): Promise<void> {
  await requireLicence(ctx, { need: 'documents' });
  await ctx.db
    .updateTable('invoiceDrafts')
    .set({ content: toJson(content) })
    .where('id', '=', id)
    .execute();
}

export async function deleteInvoiceDraft(ctx: Context, id: string): Promise<void> {
  found(
    await ctx.db
      .deleteFrom('invoiceDrafts')
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirst(),
  );
}

/** Returns the invoice's id. The payments of the invoice that it replaces move to it. */
export async function issueDraft(ctx: Context, id: string): Promise<string> {
  const { content, replaces, ...parties } = await getInvoiceDraft(ctx, id);
  const totals = requireIssuable(content);
  const replaced = replaces ? await getInvoice(ctx, replaces) : null;
  const quoteId = replaced?.quoteId ?? null;
  return issueInvoice(ctx, {
    customerId: parties.customer.id,
    projectId: parties.project.id,
    quoteId,
    creditNoteOf: null,
    draft: (reference) => typedInvoice(content, parties, replaced?.document ?? null, reference),
    async alongside(tx) {
      await deleteInvoiceDraft(tx, id);
      if (quoteId) await requireRoomFor(tx, quoteId, totals);
    },
    afterwards: async (tx, invoiceId) =>
      void (replaces && (await carryPayments(tx, replaces, invoiceId))),
  });
}
