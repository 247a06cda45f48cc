import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { Label } from '@/i18n/message';
import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { size, space } from './tokens';
import { usePress } from './usePress';

export interface CheckboxProps {
  label: Label;
  hint?: Label;
  error?: Label;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
}

export function Checkbox({ label, hint, error, checked, onChange }: CheckboxProps): ReactElement {
  const { press } = usePress(() => onChange(!checked));
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      onPress={press}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Icon
        glyph={checked ? SquareCheck : Square}
        colour={checked ? 'accentInk' : 'outline'}
        size={26}
      />
      <Column fill gap="none">
        <Text>{label}</Text>
        {hint ? (
          <Text variant="small" colour="muted">
            {hint}
          </Text>
        ) : null}
        {error ? (
          <Text variant="small" colour="bad">
            {error}
          </Text>
        ) : null}
      </Column>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.m },
  pressed: { opacity: 0.6 },
});
