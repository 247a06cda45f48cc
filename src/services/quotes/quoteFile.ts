import type { Company } from '@/domain/company';
import { licenceAllows } from '@/domain/licence';
import { isOpen, type Quote } from '@/domain/quote';
import { getCompany } from '../company/company';
import type { Context } from '../context';
import { getCustomer } from '../customers/customers';
import { getLicenceStatus } from '../licence/licence';
import { getProject } from '../projects/projects';
import { getQuote } from './quotes';

export interface QuoteFile {
  quote: Quote;
  customerName: string;
  company: Company;
  editable: boolean;
}

/** What the quote's screen shows. */
export async function getQuoteFile(ctx: Context, id: string): Promise<QuoteFile> {
  const quote = await getQuote(ctx, id);
  const customer = await getCustomer(ctx, (await getProject(ctx, quote.projectId)).customerId);
  const editable =
    isOpen(quote.status) && licenceAllows(await getLicenceStatus(ctx), { need: 'documents' });
  return { quote, customerName: customer.name, company: await getCompany(ctx), editable };
}
