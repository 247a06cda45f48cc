import type { QuoteContent } from '@/domain/quote';
import { requireIssuable } from '@/domain/quoteChecks';
import { isPriced } from '@/domain/quoteLine';
import { formatMoney } from '@/i18n/format';
import { inEachLanguage } from '@/i18n/message';
import type { Context } from '@/services/context';
import { getQuote, saveQuote } from '@/services/quotes/quotes';
import { useOverlays } from '@/ui/overlays';
import { useServices } from '@/ui/services';
import { text } from './text';

/** The gate before a document leaves. It lists indicative prices once, and is true if the document may go. */
export function useConfirmPrices(
  id: string,
  read: (ctx: Context, id: string) => Promise<{ content: QuoteContent }> = getQuote,
  save = saveQuote,
): () => Promise<boolean> {
  const ctx = useServices();
  const { ask } = useOverlays();
  return async () => {
    const { content } = await read(ctx, id);
    requireIssuable(content);
    const estimates = content.lines.filter(isPriced).filter(({ indicative }) => indicative);
    if (estimates.length === 0) return true;
    const body = inEachLanguage((language) =>
      estimates
        .map(({ label, unitHt }) => `${label.split('\n')[0]}\n≈ ${formatMoney(unitHt, language)}`)
        .join('\n\n'),
    );
    if (!(await ask({ title: text.indicativeTitle, body, confirm: text.keepPrices }))) return false;
    await save(ctx, id, {
      ...content,
      lines: content.lines.map((line) => (isPriced(line) ? { ...line, indicative: false } : line)),
    });
    return true;
  };
}
