import type { ReactElement } from 'react';
import { QuoteScreen } from '@/features/quotes/QuoteScreen';
import { useRouteId } from '@/ui/useRouteId';

export default function Route(): ReactElement {
  return <QuoteScreen id={useRouteId()} />;
}
