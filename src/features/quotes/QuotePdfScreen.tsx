import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PdfScreen } from '@/features/pdf/PdfScreen';
import { sharePdf } from '@/services/pdf';
import { getQuotePdf } from '@/services/quotes/quoteCopies';
import { getQuoteFile } from '@/services/quotes/quoteFile';
import { markSent } from '@/services/quotes/quoteMoves';
import { useServices } from '@/ui/services';
import { useQueryOnce } from '@/ui/useQuery';
import { useConfirmPrices } from './useConfirmPrices';

export function QuotePdfScreen(): ReactElement {
  const ctx = useServices();
  const { id, copy = null } = useLocalSearchParams<{ id: string; copy?: string }>();
  const confirmPrices = useConfirmPrices(id);
  const query = useQueryOnce(getQuotePdf, id, copy);
  // Sharing a quote that can still change is sending it.
  async function share(): Promise<void> {
    if (copy || !(await getQuoteFile(ctx, id)).editable)
      await sharePdf(ctx, await getQuotePdf(ctx, id, copy));
    else if (await confirmPrices()) await sharePdf(ctx, await markSent(ctx, id));
  }
  return <PdfScreen query={query} onShare={share} />;
}
