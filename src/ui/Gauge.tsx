import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Label } from '@/i18n/message';
import { useT } from './language';
import { themed, useColours } from './theme';
import { toneColours, type Tone } from './tokens';

interface Props {
  label: Label;
  value: number;
  /** The value at the right-hand end. */
  max: number;
  /** Limits, drawn as ticks. */
  marks?: readonly number[];
  tone?: Tone;
}

/** A bar against its limits, or the progress of long work. The figure goes beside it, as text. */
export function Gauge({ label, value, max, marks = [], tone = 'info' }: Props): ReactElement {
  const styles = useStyles();
  const t = useT();
  const { ink } = toneColours(useColours(), tone);
  const place = (at: number): `${number}%` => `${max > 0 ? Math.min(100, (100 * at) / max) : 0}%`;
  return (
    <View
      role="progressbar"
      aria-label={t(label)}
      aria-valuemin={0}
      aria-valuemax={Math.round(max)}
      aria-valuenow={Math.round(Math.min(value, max))}
      style={styles.track}
    >
      <View style={{ width: place(value), backgroundColor: ink }} />
      {marks.map((mark) => (
        <View key={mark} style={[styles.mark, { left: place(mark) }]} />
      ))}
    </View>
  );
}

const useStyles = themed((colours) => ({
  track: { height: 14, marginVertical: 4, flexDirection: 'row', backgroundColor: colours.pressed },
  mark: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 2,
    marginLeft: -1,
    backgroundColor: colours.ink,
  },
}));
