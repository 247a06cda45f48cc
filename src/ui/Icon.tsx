import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useColours } from './theme';
import { size as sizes, type Colours, type Tone } from './tokens';

export type Glyph = LucideIcon;

/** Each tone has its own shape, so that no status is told by colour alone. */
export const toneGlyphs: Record<Tone, Glyph> = {
  neutral: CircleDashed,
  info: Info,
  good: CircleCheck,
  warn: TriangleAlert,
  bad: CircleX,
};

interface Props {
  glyph: Glyph;
  colour?: keyof Colours;
  size?: number;
}

export const Icon = memo(function Icon({
  glyph: Drawn,
  colour = 'ink',
  size = sizes.icon,
}: Props): ReactElement {
  const colours = useColours();
  return (
    <View aria-hidden>
      <Drawn color={colours[colour]} size={size} />
    </View>
  );
});
