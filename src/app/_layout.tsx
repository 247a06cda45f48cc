import type { ReactElement } from 'react';
import { Boot } from '@/Boot';
import { Shell } from '@/features/shell/Shell';

export { FailureScreen as ErrorBoundary } from '@/features/shell/FailureScreen';

export default function RootLayout(): ReactElement {
  return (
    <Boot>
      <Shell />
    </Boot>
  );
}
