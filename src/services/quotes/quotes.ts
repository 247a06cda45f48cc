import { isOnboarded } from '@/domain/company';
import { addDays } from '@/domain/dates';
import { EXAMPLE_ID } from '@/domain/example';
import { ZERO } from '@/domain/money';
import { isOpen, quoteTotals, type Quote, type QuoteContent } from '@/domain/quote';
import { underRegime } from '@/domain/quoteEditing';
import { Refusal } from '@/domain/refusal';
import type { Message } from '@/i18n/message';
import { getCompany } from '../company/company';
import { today, transact, type Context } from '../context';
import { fromJson, toJson } from '../db/columns';
import type { Tables } from '../db/schema';
import { found } from '../found';
import { requireLicence } from '../licence/licence';
import { takeNumber } from '../numbering';
import { getParties } from '../projects/parties';
import { recordEvent } from '../projects/projects';

/** With no lead time stated, the law allows 30 days (Code de la consommation, L216-1). */
const DEFAULT_LEAD_DAYS = 30;

const text = {
  noCompany: {
    en: 'Fill in your company profile, in Settings, before the first quote.',
    fr: 'Complétez le profil de l’entreprise, dans Réglages, avant le premier devis.',
  },
  locked: {
    en: 'This quote can no longer be edited. Duplicate it to make a new one.',
    fr: 'Ce devis n’est plus modifiable. Dupliquez-le pour en faire un nouveau.',
  },
  created: (number: string): Message => ({
    en: `Quote ${number} created`,
    fr: `Devis ${number} créé`,
  }),
};

export function contentColumns(
  content: QuoteContent,
): Pick<Tables['quotes'], 'content' | 'issueDate' | 'validUntil' | 'totalHt' | 'totalTtc'> {
  const { totalHt, totalTtc } = quoteTotals(content);
  return {
    content: toJson(content),
    issueDate: content.issueDate,
    validUntil: content.validUntil,
    totalHt,
    totalTtc,
  };
}

export async function getQuote(ctx: Context, id: string): Promise<Quote> {
  const { content, issueDate, validUntil, totalHt, totalTtc, ...row } = found(
    await ctx.db.selectFrom('quotes').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  const stored = fromJson(content);
  return {
    ...row,
    content: isOpen(row.status) ? underRegime(stored, await getCompany(ctx)) : stored,
  };
}

export async function getOpenQuote(ctx: Context, id: string): Promise<Quote> {
  const quote = await getQuote(ctx, id);
  if (!isOpen(quote.status)) throw new Refusal(text.locked);
  return quote;
}

/** What a quote or a typed invoice starts from. */
export async function newContent(ctx: Context, projectId: string): Promise<QuoteContent> {
  await requireLicence(ctx, { need: 'documents' });
  const { project, customer, company } = await getParties(ctx, projectId);
  if (!isOnboarded(company) && projectId !== EXAMPLE_ID) throw new Refusal(text.noCompany);
  const issueDate = today(ctx);
  const percent = company.legal.depositPct;
  return {
    subject: project.title,
    issueDate,
    validUntil: addDays(issueDate, company.quoteValidityDays),
    completionDate: addDays(issueDate, DEFAULT_LEAD_DAYS),
    lines: [],
    vatTreatment: company.vatRegime,
    discountHt: ZERO,
    deposit: percent === '0' ? null : { kind: 'percent', percent },
    subsidies: [],
    job: null,
    place: customer.type === 'person' ? 'home' : 'premises',
    waste: '',
    orderNo: '',
    withSizingNote: false,
    annexes: [],
  };
}

/** `content` comes from `newContent`, which checks that a quote may be made. */
export function insertQuote(
  ctx: Context,
  projectId: string,
  content: QuoteContent,
): Promise<string> {
  return transact(ctx, async (tx) => {
    const id = tx.hashing.uuid();
    const number =
      projectId === EXAMPLE_ID
        ? `EXEMPLE-${id.slice(0, 4).toUpperCase()}`
        : await takeNumber(tx, 'D', today(tx));
    await tx.db
      .insertInto('quotes')
      .values({
        ...contentColumns(content),
        id,
        number,
        projectId,
        status: 'draft',
        revision: 1,
        saveCount: 0,
      })
      .execute();
    await recordEvent(tx, projectId, text.created(number));
    return id;
  });
}

export function createQuote(
  ctx: Context,
  projectId: string,
  start: Partial<QuoteContent> = {},
): Promise<string> {
  return transact(ctx, async (tx) =>
    insertQuote(tx, projectId, { ...(await newContent(tx, projectId)), ...start }),
  );
}

export function saveQuote(ctx: Context, id: string, content: QuoteContent): Promise<void> {
  return transact(ctx, async (tx) => {
    await requireLicence(tx, { need: 'documents' });
    const quote = await getOpenQuote(tx, id);
    const sentCopy = await tx.db
      .selectFrom('quoteCopies')
      .select('id')
      .where('quoteId', '=', id)
      .where('revision', '=', quote.revision)
      .executeTakeFirst();
    await tx.db
      .updateTable('quotes')
      .set({
        ...contentColumns(content),
        revision: quote.revision + (sentCopy ? 1 : 0),
        saveCount: quote.saveCount + 1,
      })
      .where('id', '=', id)
      .execute();
  });
}
