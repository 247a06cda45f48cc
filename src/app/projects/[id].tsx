import type { ReactElement } from 'react';
import { ProjectScreen } from '@/features/projects/ProjectScreen';
import { useRouteId } from '@/ui/useRouteId';

export default function Route(): ReactElement {
  return <ProjectScreen id={useRouteId()} />;
}
