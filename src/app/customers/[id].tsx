import type { ReactElement } from 'react';
import { CustomerScreen } from '@/features/customers/CustomerScreen';
import { useRouteId } from '@/ui/useRouteId';

export default function Route(): ReactElement {
  return <CustomerScreen id={useRouteId()} />;
}
