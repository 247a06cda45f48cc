import type { ReactElement } from 'react';
import { ModelScreen } from '@/features/catalogue/ModelScreen';
import { useRouteId } from '@/ui/useRouteId';

export default function Route(): ReactElement {
  return <ModelScreen id={useRouteId()} />;
}
