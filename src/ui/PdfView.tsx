import { fromByteArray } from 'base64-js';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { lazy, Suspense, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from './Button';
import { themed, useColours } from './theme';
import { space } from './tokens';

const PdfPages = lazy(() => import('./PdfPages'));
const MAX_ZOOM = 3;

const text = {
  zoomIn: { en: 'Zoom in', fr: 'Agrandir' },
  zoomOut: { en: 'Zoom out', fr: 'Réduire' },
};

export function PdfView({ bytes }: { bytes: Uint8Array }): ReactElement {
  const styles = useStyles();
  const { ground } = useColours();
  const [zoom, setZoom] = useState(1);
  const base64 = useMemo(() => fromByteArray(bytes), [bytes]);
  return (
    <View style={styles.view}>
      <Suspense>
        <PdfPages base64={base64} zoom={zoom} ground={ground} />
      </Suspense>
      <View style={styles.zoom}>
        <IconButton
          label={text.zoomOut}
          icon={ZoomOut}
          disabled={zoom === 1}
          onPress={() => setZoom(zoom - 1)}
        />
        <IconButton
          label={text.zoomIn}
          icon={ZoomIn}
          disabled={zoom === MAX_ZOOM}
          onPress={() => setZoom(zoom + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = themed((colours) => ({
  view: { flex: 1 },
  zoom: {
    position: 'absolute',
    right: space.m,
    bottom: space.m,
    flexDirection: 'row',
    backgroundColor: colours.plate,
    borderWidth: 1,
    borderColor: colours.outline,
  },
}));
