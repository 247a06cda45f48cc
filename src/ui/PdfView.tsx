import { fromByteArray } from 'base64-js';
import { lazy, Suspense, useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ZoomButtons } from './canvas/ZoomButtons';
import { Column } from './layout';
import { useColours } from './theme';

const PdfPages = lazy(() => import('./PdfPages'));
const MAX_ZOOM = 3;

export function PdfView({ bytes }: { bytes: Uint8Array }): ReactElement {
  const { ground, muted } = useColours();
  const [zoom, setZoom] = useState(1);
  const base64 = useMemo(() => fromByteArray(bytes), [bytes]);
  return (
    <Column fill>
      <Suspense fallback={<ActivityIndicator aria-hidden color={muted} style={{ flex: 1 }} />}>
        <PdfPages base64={base64} zoom={zoom} ground={ground} />
      </Suspense>
      <ZoomButtons
        onOut={() => setZoom(Math.max(1, zoom - 1))}
        onIn={() => setZoom(Math.min(MAX_ZOOM, zoom + 1))}
      />
    </Column>
  );
}
