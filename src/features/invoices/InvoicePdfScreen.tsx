import type { ReactElement } from 'react';
import { PdfScreen } from '@/features/pdf/PdfScreen';
import { getInvoicePdf } from '@/services/invoices/invoices';
import { useQueryOnce } from '@/ui/useQuery';
import { useRouteId } from '@/ui/useRouteId';

export function InvoicePdfScreen(): ReactElement {
  return <PdfScreen query={useQueryOnce(getInvoicePdf, useRouteId())} />;
}
