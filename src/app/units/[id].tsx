import type { ReactElement } from 'react';
import { UnitScreen } from '@/features/units/UnitScreen';
import { useRouteId } from '@/ui/useRouteId';

export default function Route(): ReactElement {
  return <UnitScreen id={useRouteId()} />;
}
