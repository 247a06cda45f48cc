import type { ReactElement } from 'react';
import { DesignerScreen } from '@/features/ducts/DesignerScreen';
import { useRouteId } from '@/ui/useRouteId';

export default function Route(): ReactElement {
  return <DesignerScreen id={useRouteId()} />;
}
