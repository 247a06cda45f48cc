import type { IsoDate } from '@/domain/dates';
import { requireReal } from '@/domain/example';
import { KIND_NAMES, type DocumentReference, type FrozenInvoice } from '@/domain/frozenDocument';
import { Refusal } from '@/domain/refusal';
import { formatDate } from '@/i18n/format';
import type { Message } from '@/i18n/message';
import { putBlob } from '../blobs';
import { now, today, transact, type Context } from '../context';
import { toJson } from '../db/columns';
import type { Tables } from '../db/schema';
import { refreshState } from '../invoices/balances';
import { requireLicence } from '../licence/licence';
import { peekNumber, takeNumber } from '../numbering';
import { renderPdf } from '../pdf';
import { recordEvent } from '../projects/projects';
import { inTurn } from './inTurn';

const text = {
  clockBehind: (last: IsoDate): Message => ({
    en: `The device’s date is before your last invoice (${formatDate(last)}). Set the date right, then try again.`,
    fr: `La date de l’appareil précède votre dernière facture (${formatDate(last)}). Corrigez la date, puis réessayez.`,
  }),
  issued: ({ kind, number }: FrozenInvoice): Message => ({
    en: `${KIND_NAMES[kind].en} ${number} issued`,
    fr: `${KIND_NAMES[kind].fr} ${number} ${kind === 'creditNote' ? 'émis' : 'émise'}`,
  }),
};

interface Issue extends Pick<
  Tables['invoices'],
  'customerId' | 'projectId' | 'quoteId' | 'creditNoteOf'
> {
  draft: (reference: DocumentReference) => FrozenInvoice;
  /** Runs first in the transaction: it rechecks what the draft relied on, and writes what goes with it. */
  alongside: (tx: Context) => Promise<void>;
  /** Runs last in the transaction, with the new invoice's id. */
  afterwards?: (tx: Context, id: string) => Promise<void>;
}

async function issueNow(
  ctx: Context,
  { draft, alongside, afterwards, ...links }: Issue,
): Promise<string> {
  requireReal(links.projectId);
  await requireLicence(ctx, { need: 'documents' });
  const issueDate = today(ctx);
  const last = await ctx.db
    .selectFrom('invoices')
    .select('issueDate')
    .orderBy('issueDate', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (last && issueDate < last.issueDate) throw new Refusal(text.clockBehind(last.issueDate));
  const document = draft({ number: await peekNumber(ctx, 'F', issueDate), issueDate });
  const pdf = await renderPdf(ctx, document);
  return transact(ctx, async (tx) => {
    await alongside(tx);
    if ((await takeNumber(tx, 'F', issueDate)) !== document.number)
      throw new Error('The invoice number changed during issue');
    const { number, kind, dueDate, totals, buyer, seller } = document;
    const id = tx.hashing.uuid();
    await tx.db
      .insertInto('invoices')
      .values({
        ...links,
        id,
        number,
        kind,
        issueDate,
        dueDate,
        buyerName: buyer.name,
        totalHt: totals.totalHt,
        totalTtc: totals.totalTtc,
        issuedAt: now(tx),
        pdfSha256: await putBlob(tx, pdf),
        logoSha256: seller.logoSha256,
        snapshot: toJson(document),
      })
      .execute();
    await refreshState(tx, id);
    if (links.creditNoteOf) await refreshState(tx, links.creditNoteOf);
    if (links.projectId) await recordEvent(tx, links.projectId, text.issued(document));
    await afterwards?.(tx, id);
    return id;
  });
}

/**
 * The one way that an invoice or a credit note comes to exist. The PDF is rendered first, with the
 * number to come; one short transaction then stores everything.
 */
export function issueInvoice(ctx: Context, issue: Issue): Promise<string> {
  return inTurn(ctx, () => issueNow(ctx, issue));
}
