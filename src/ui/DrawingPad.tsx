import { useRef, useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Point } from '@/domain/geometry';
import type { Drawing } from '@/domain/signature';
import type { Label } from '@/i18n/message';
import { strokeOutline } from './canvas/stroke';
import { OWN_TOUCHES } from './canvas/TouchSurface';
import { useT } from './language';
import { themed, useColours } from './theme';

export const BLANK_DRAWING: Drawing = { width: 0, height: 0, paths: [] };

/** A shorter stroke on a blank pad is a stray touch. */
const MIN_POINTS = 3;

const outline = (points: Point[]): string => strokeOutline(points, 3.5, 0.5);

interface Props {
  label: Label;
  height: number;
  value: Drawing;
  onChange: (drawing: Drawing) => void;
}

/** Keep it out of a scrolling view, which on iOS would take the finger away mid-stroke. */
export function DrawingPad({ label, height, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const t = useT();
  const { onPaper } = useColours();
  const points = useRef<Point[]>([]);
  const width = useRef(0);
  const [stroke, setStroke] = useState('');

  function extend({ nativeEvent }: GestureResponderEvent): void {
    const within = (at: number, end: number): number => Math.min(Math.max(at, 0), end);
    points.current.push({
      x: within(nativeEvent.locationX, width.current),
      y: within(nativeEvent.locationY, height),
    });
    setStroke(outline(points.current));
  }

  function finish(): void {
    if (points.current.length >= (value.paths.length > 0 ? 1 : MIN_POINTS)) {
      // A tablet may have been turned since the first stroke.
      onChange({
        width: Math.max(value.width, width.current),
        height,
        paths: [...value.paths, outline(points.current)],
      });
    }
    points.current = [];
    setStroke('');
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t(label)}
      style={[styles.pad, { height }, OWN_TOUCHES]}
      onLayout={({ nativeEvent }) => void (width.current = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={extend}
      onResponderMove={extend}
      onResponderRelease={finish}
      onResponderTerminate={finish}
    >
      <View style={styles.ink}>
        <Svg width="100%" height="100%">
          {[...value.paths, stroke].filter(Boolean).map((path, index) => (
            <Path key={index} d={path} fill={onPaper} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const useStyles = themed((colours) => ({
  pad: { backgroundColor: colours.paper, borderWidth: 1, borderColor: colours.outline },
  ink: { flex: 1, pointerEvents: 'none' },
}));
