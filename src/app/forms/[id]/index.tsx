import type { ReactElement } from 'react';
import { FormScreen } from '@/features/forms/FormScreen';
import { useRouteId } from '@/ui/useRouteId';

export default function Route(): ReactElement {
  return <FormScreen id={useRouteId()} />;
}
