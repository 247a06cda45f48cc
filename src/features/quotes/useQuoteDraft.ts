import { useEffect } from 'react';
import type { Quote, QuoteContent } from '@/domain/quote';
import type { Context } from '@/services/context';
import { useServices } from '@/ui/services';
import { useDraft } from '@/ui/useDraft';
import { QuoteDraft } from './QuoteDraft';

export function useQuoteDraft(
  { id, content }: Pick<Quote, 'id' | 'content'>,
  save: (ctx: Context, id: string, content: QuoteContent) => Promise<void>,
): QuoteDraft {
  const ctx = useServices();
  const draft = useDraft(() => new QuoteDraft(content, (changed) => save(ctx, id, changed)));
  useEffect(() => draft.follow(content), [draft, content]);
  return draft;
}
