import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { Label } from '@/i18n/message';
import { useT } from './language';
import { useColours } from './theme';
import { typeScale, type Colours } from './tokens';

interface Props extends Omit<TextProps, 'children'> {
  children: Label;
  variant?: keyof typeof typeScale;
  colour?: keyof Colours;
  align?: 'center' | 'right';
  /** Takes the rest of its row, and wraps there. */
  fill?: boolean;
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

export const Text = memo(function Text({
  children,
  variant = 'body',
  colour = 'ink',
  align,
  fill,
  style,
  ...rest
}: Props): ReactElement {
  const t = useT();
  const color = useColours()[colour];
  return (
    <NativeText
      style={[variants[variant], { color }, align && styles[align], fill && styles.fill, style]}
      {...rest}
    >
      {t(children)}
    </NativeText>
  );
});
