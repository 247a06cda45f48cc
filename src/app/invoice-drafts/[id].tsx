import type { ReactElement } from 'react';
import { InvoiceDraftScreen } from '@/features/invoices/InvoiceDraftScreen';
import { useRouteId } from '@/ui/useRouteId';

export default function Route(): ReactElement {
  return <InvoiceDraftScreen id={useRouteId()} />;
}
