import Maximize from 'lucide-react-native/icons/maximize';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewStyle,
} from 'react-native';
import type { Label } from '@/i18n/message';
import { IconButton } from '../Button';
import { useT } from '../language';
import { useOverlays } from '../overlays';
import { Gesture, type Tool } from './Gesture';
import type { Viewport } from './Viewport';
import { ZoomButtons } from './ZoomButtons';

/** Keeps the browser from scrolling or selecting under the finger. */
export const OWN_TOUCHES =
  Platform.OS === 'web' && ({ touchAction: 'none', userSelect: 'none' } as ViewStyle);

const ZOOM_STEP = 1.6;

const text = {
  fit: { en: 'Show everything', fr: 'Tout voir' },
};

interface Props {
  label: Label;
  viewport: Viewport;
  tool?: Tool;
  children: ReactNode;
}

/** A drawing that one finger works on or pans, and that two pinch. */
export function TouchSurface({ label, viewport, tool = {}, children }: Props): ReactElement {
  const t = useT();
  const { fail } = useOverlays();
  const [gesture] = useState(() => new Gesture());
  const origin = useRef({ x: 0, y: 0 });

  function touch({ nativeEvent }: GestureResponderEvent): void {
    const { x, y } = origin.current;
    gesture.touch(
      viewport,
      tool,
      nativeEvent.touches.map(({ pageX, pageY }) => ({ x: pageX - x, y: pageY - y })),
    );
  }

  function release(completed: boolean): void {
    try {
      gesture.release(viewport, tool, completed);
    } catch (error) {
      fail(error);
    }
  }

  return (
    <View style={styles.fill}>
      <View
        accessible
        role="img"
        aria-label={t(label)}
        style={[styles.fill, OWN_TOUCHES]}
        onLayout={({ nativeEvent: { layout } }) => viewport.resize(layout.width, layout.height)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          // Only the first finger's location is reliable on Android, so the rest go by the page.
          const { pageX, pageY, locationX, locationY } = event.nativeEvent;
          origin.current = { x: pageX - locationX, y: pageY - locationY };
          touch(event);
        }}
        onResponderStart={touch}
        onResponderMove={touch}
        onResponderEnd={touch}
        onResponderRelease={() => release(true)}
        onResponderTerminate={() => release(false)}
        // A browser follows a tap with a click, which would land on the sheet that the tap opened.
        onTouchEnd={(event) => event.preventDefault()}
      >
        <View style={styles.drawing}>{children}</View>
      </View>
      <ZoomButtons
        onOut={() => viewport.zoomBy(1 / ZOOM_STEP)}
        onIn={() => viewport.zoomBy(ZOOM_STEP)}
      >
        <IconButton label={text.fit} icon={Maximize} onPress={viewport.fit} />
      </ZoomButtons>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  drawing: { flex: 1, pointerEvents: 'none' },
});
