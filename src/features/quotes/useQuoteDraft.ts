import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Quote, QuoteContent } from '@/domain/quote';
import type { Context } from '@/services/context';
import { useOverlays } from '@/ui/overlays';
import { useServices } from '@/ui/services';
import { QuoteDraft } from './QuoteDraft';

/** A draft that also saves when the screen goes away or the app leaves the front. */
export function useQuoteDraft(
  { id, content }: Pick<Quote, 'id' | 'content'>,
  save: (ctx: Context, id: string, content: QuoteContent) => Promise<void>,
): QuoteDraft {
  const ctx = useServices();
  const { fail } = useOverlays();
  const [draft] = useState(() => new QuoteDraft(content, (changed) => save(ctx, id, changed)));
  useEffect(() => draft.follow(content), [draft, content]);
  useEffect(() => {
    const listener = AppState.addEventListener('change', draft.flushQuietly);
    return () => {
      listener.remove();
      draft.flush().catch(fail);
    };
  }, [draft, fail]);
  return draft;
}
