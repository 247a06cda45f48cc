import type { ReactElement } from 'react';
import { MediaScreen } from '@/features/media/MediaScreen';
import { useRouteId } from '@/ui/useRouteId';

export default function Route(): ReactElement {
  return <MediaScreen id={useRouteId()} />;
}
