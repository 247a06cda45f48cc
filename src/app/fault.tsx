import type { ReactElement } from 'react';
import { FaultScreen } from '@/features/troubleshooting/FaultScreen';
import { useRouteId } from '@/ui/useRouteId';

export default function Route(): ReactElement {
  return <FaultScreen id={useRouteId()} />;
}
