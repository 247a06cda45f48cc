import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../Button';
import { themed } from '../theme';
import { space } from '../tokens';

const text = {
  zoomIn: { en: 'Zoom in', fr: 'Agrandir' },
  zoomOut: { en: 'Zoom out', fr: 'Réduire' },
};

interface Props {
  onOut: () => void;
  onIn: () => void;
  children?: ReactNode;
}

/** They float over the bottom right corner of their parent. */
export function ZoomButtons({ onOut, onIn, children }: Props): ReactElement {
  return (
    <View style={useStyles().zoom}>
      <IconButton label={text.zoomOut} icon={ZoomOut} onPress={onOut} />
      <IconButton label={text.zoomIn} icon={ZoomIn} onPress={onIn} />
      {children}
    </View>
  );
}

const useStyles = themed((colours) => ({
  zoom: {
    position: 'absolute',
    right: space.s,
    bottom: space.s,
    flexDirection: 'row',
    backgroundColor: colours.plate,
    borderWidth: 1,
    borderColor: colours.outline,
  },
}));
