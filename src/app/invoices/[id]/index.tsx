import type { ReactElement } from 'react';
import { InvoiceScreen } from '@/features/invoices/InvoiceScreen';
import { useRouteId } from '@/ui/useRouteId';

export default function Route(): ReactElement {
  return <InvoiceScreen id={useRouteId()} />;
}
