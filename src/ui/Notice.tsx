import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Label } from '@/i18n/message';
import { Icon, toneGlyphs } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { useColours } from './theme';
import { space, toneColours, type Tone } from './tokens';

interface Props {
  tone?: Exclude<Tone, 'neutral'>;
  title?: Label;
  text?: Label;
  /** What to do next, as buttons. */
  children?: ReactNode;
}

export function Notice({ tone = 'info', title, text, children }: Props): ReactElement {
  const { ink, wash } = toneColours(useColours(), tone);
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: wash, borderColor: ink }]}
    >
      <Icon glyph={toneGlyphs[tone]} colour={tone} size={20} />
      <Column fill gap="xs">
        {title ? <Text variant="strong">{title}</Text> : null}
        {text ? <Text variant="small">{text}</Text> : null}
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.s, padding: space.m, borderWidth: 1 },
});
