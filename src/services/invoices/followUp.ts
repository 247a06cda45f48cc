import type { Cents } from '@/domain/money';
import type { Context } from '../context';
import { listInvoices, type InvoiceSummary } from '../documents/documentLists';
import { getInvoicing } from './quoteInvoicing';

/** A signed quote's invoices, and what may still be invoiced. */
export interface FollowUp {
  quoteId: string;
  invoices: InvoiceSummary[];
  balanceTtc: Cents | null;
  hasDeposit: boolean;
}

export async function getFollowUp(ctx: Context, quoteId: string): Promise<FollowUp> {
  const { balance, standing } = await getInvoicing(ctx, quoteId);
  return {
    quoteId,
    invoices: await listInvoices(ctx, { quoteId }),
    balanceTtc: balance?.totalTtc ?? null,
    hasDeposit: standing.length > 0,
  };
}
