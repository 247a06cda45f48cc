import type { Parties } from '@/domain/freeze';
import { licenceAllows } from '@/domain/licence';
import { isOpen, type Quote } from '@/domain/quote';
import type { Context } from '../context';
import { getFollowUp, type FollowUp } from '../invoices/followUp';
import { getLicenceStatus } from '../licence/licence';
import { getParties } from '../projects/parties';
import { getQuote } from './quotes';

export interface QuoteFile extends Parties {
  quote: Quote;
  editable: boolean;
  followUp: FollowUp | null;
}

/** What the quote's screen shows. */
export async function getQuoteFile(ctx: Context, id: string): Promise<QuoteFile> {
  const quote = await getQuote(ctx, id);
  const editable =
    isOpen(quote.status) && licenceAllows(await getLicenceStatus(ctx), { need: 'documents' });
  return {
    ...(await getParties(ctx, quote.projectId)),
    quote,
    editable,
    followUp: quote.status === 'signed' ? await getFollowUp(ctx, id) : null,
  };
}
