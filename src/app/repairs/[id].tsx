import type { ReactElement } from 'react';
import { RepairScreen } from '@/features/repairs/RepairScreen';
import { useRouteId } from '@/ui/useRouteId';

export default function Route(): ReactElement {
  return <RepairScreen id={useRouteId()} />;
}
