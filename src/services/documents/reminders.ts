import { addDays } from '@/domain/dates';
import { formatDate, formatMoney } from '@/i18n/format';
import { getCompany } from '../company/company';
import { today, type Context } from '../context';
import { getInvoice, getInvoicePdf } from '../invoices/invoices';
import { getQuotePdf, listCopies } from '../quotes/quoteCopies';
import { listInvoices, listQuotes, type DocumentSummary } from './documentLists';

const SHOWN = 5;
const PATIENCE_DAYS = 7;

/** Overdue invoices, then quotes sent over a week ago and still unanswered. */
export async function listToChase(ctx: Context): Promise<DocumentSummary[]> {
  const date = today(ctx);
  return [
    ...(await listInvoices(ctx, { status: 'issued', dueBefore: date, limit: SHOWN })),
    ...(await listQuotes(ctx, {
      status: 'sent',
      sentBefore: addDays(date, -PATIENCE_DAYS),
      limit: SHOWN,
    })),
  ];
}

export async function shareReminder(
  ctx: Context,
  { id, kind, number, issueDate }: DocumentSummary,
): Promise<void> {
  const letter = async (request: string): Promise<string> =>
    `Bonjour,\n\n${request}\n\nCordialement,\n${(await getCompany(ctx)).name}`;
  if (kind === 'quote') {
    const [sent] = await listCopies(ctx, id);
    const body = await letter(
      `Avez-vous pu étudier notre devis ${number} du ${formatDate(issueDate)} ? Nous restons à votre disposition pour en parler.`,
    );
    return ctx.outbox.share([await getQuotePdf(ctx, id, sent?.id)], {
      subject: `Votre devis ${number}`,
      body,
    });
  }
  const { document, due } = await getInvoice(ctx, id);
  const body = await letter(
    `Sauf erreur, il reste ${formatMoney(due, 'fr')} à régler sur notre facture ${number}, échue le ${formatDate(document.dueDate)}. Merci de procéder à son paiement.`,
  );
  return ctx.outbox.share([await getInvoicePdf(ctx, id)], {
    subject: `Rappel : facture ${number}`,
    body,
  });
}
