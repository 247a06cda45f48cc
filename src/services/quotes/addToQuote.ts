import { insertLine, startingRate } from '@/domain/quoteEditing';
import { isPriced, type OfferedLine, type PricedLine, type QuoteLine } from '@/domain/quoteLine';
import { getCompany } from '../company/company';
import { transact, type Context } from '../context';
import { getQuote, insertQuote, newContent, saveQuote } from './quotes';

/**
 * Puts lines in the project's latest draft, or in a new quote. They replace the lines that the same
 * source added before, and a model that stays keeps the price, discount and rate that it was given.
 */
export function addToQuote(
  ctx: Context,
  projectId: string,
  sourceId: string,
  offered: readonly OfferedLine[],
): Promise<string> {
  return transact(ctx, async (tx) => {
    const draft = await tx.db
      .selectFrom('quotes')
      .select('id')
      .where('projectId', '=', projectId)
      .where('status', '=', 'draft')
      .orderBy('number', 'desc')
      .executeTakeFirst();
    const content = draft
      ? (await getQuote(tx, draft.id)).content
      : await newContent(tx, projectId);
    const company = await getCompany(tx);
    const isReplaced = (line: QuoteLine): line is PricedLine =>
      isPriced(line) && line.sourceId === sourceId;
    const replaced = content.lines.filter(isReplaced);
    const added = offered.map((line): PricedLine => {
      const before = replaced.find(({ modelId }) => modelId !== null && modelId === line.modelId);
      const fresh = {
        ...line,
        id: tx.hashing.uuid(),
        sourceId,
        discountPct: '0',
        vatRate: startingRate(line.kind, content, company),
      };
      return before ? { ...before, id: fresh.id, label: line.label, qty: line.qty } : fresh;
    });
    const place = replaced.length > 0 ? content.lines.findIndex(isReplaced) : content.lines.length;
    const kept = content.lines.filter((line) => !isReplaced(line));
    const changed = { ...content, lines: insertLine(kept, place, ...added) };
    if (!draft) return insertQuote(tx, projectId, changed);
    await saveQuote(tx, draft.id, changed);
    return draft.id;
  });
}
