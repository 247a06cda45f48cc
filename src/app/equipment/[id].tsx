import type { ReactElement } from 'react';
import { SelectorScreen } from '@/features/equipment/SelectorScreen';
import { useRouteId } from '@/ui/useRouteId';

export default function Route(): ReactElement {
  return <SelectorScreen id={useRouteId()} />;
}
