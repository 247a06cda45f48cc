import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Label } from '@/i18n/message';
import { Icon, toneGlyphs, type Glyph } from './Icon';
import { Text } from './Text';
import { useColours } from './theme';
import { size, space, toneColours, type Tone } from './tokens';

interface Props {
  label: Label;
  tone?: Tone;
  icon?: Glyph;
}

export function Badge({ label, tone = 'neutral', icon = toneGlyphs[tone] }: Props): ReactElement {
  const { wash } = toneColours(useColours(), tone);
  const ink = tone === 'neutral' ? 'muted' : tone;
  return (
    <View style={[styles.badge, { backgroundColor: wash }]}>
      <Icon glyph={icon} colour={ink} size={14} />
      <Text variant="label" colour={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: size.radius,
  },
  label: { flexShrink: 1 },
});
