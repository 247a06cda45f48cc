import type { ReactElement } from 'react';
import { listInvoices } from '@/services/documents/documentLists';
import { Plate } from '@/ui/Plate';
import { useQuery } from '@/ui/useQuery';
import { DocumentRow } from './DocumentRow';

const text = {
  title: { en: 'Related invoices', fr: 'Factures et avoirs liés' },
};

/** The invoices and credit notes of a quote, if it has any besides `except`. */
export function QuoteInvoices({
  quoteId,
  except,
}: {
  quoteId: string;
  except?: string;
}): ReactElement | null {
  const invoices =
    useQuery(listInvoices, { quoteId }).data?.filter(({ id }) => id !== except) ?? [];
  if (invoices.length === 0) return null;
  return (
    <Plate title={text.title} flush>
      {invoices.map((invoice) => (
        <DocumentRow key={invoice.id} document={invoice} />
      ))}
    </Plate>
  );
}
