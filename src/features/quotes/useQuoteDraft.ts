import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Quote } from '@/domain/quote';
import { saveQuote } from '@/services/quotes/quotes';
import { useOverlays } from '@/ui/overlays';
import { useServices } from '@/ui/services';
import { QuoteDraft } from './QuoteDraft';

/** A draft that also saves when the screen goes away or the app leaves the front. */
export function useQuoteDraft({ id, content }: Quote): QuoteDraft {
  const ctx = useServices();
  const { fail } = useOverlays();
  const [draft] = useState(() => new QuoteDraft(content, (changed) => saveQuote(ctx, id, changed)));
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
