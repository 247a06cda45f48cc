import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Label } from '@/i18n/message';
import { Icon, type Glyph } from './Icon';
import { useT } from './language';
import { Text } from './Text';
import { themed } from './theme';
import { size, space } from './tokens';
import { usePress } from './usePress';

export interface Option<Value extends string> {
  value: Value;
  label: Label;
  icon?: Glyph;
}

export interface ChoiceProps<Value extends string> {
  label: Label;
  hideLabel?: boolean;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => unknown;
  error?: Label;
}

function Key({
  option,
  checked,
  onPress,
}: {
  option: Option<string>;
  checked: boolean;
  onPress: () => unknown;
}): ReactElement {
  const styles = useStyles();
  const { press } = usePress(onPress);
  const ink = checked ? 'plate' : 'ink';
  return (
    <Pressable
      role="radio"
      aria-checked={checked}
      onPress={press}
      style={({ pressed }) => [styles.key, pressed && styles.pressed, checked && styles.checked]}
    >
      {option.icon && <Icon glyph={option.icon} colour={ink} size={16} />}
      <Text variant="label" colour={ink} align="center" style={styles.label}>
        {option.label}
      </Text>
    </Pressable>
  );
}

/** One of a few options, all in view. More than about six go in a Select. */
export function Choice<Value extends string>({
  label,
  hideLabel,
  options,
  value,
  onChange,
  error,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const t = useT();
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" colour="muted">
          {label}
        </Text>
      )}
      <View role="radiogroup" aria-label={t(label)} style={styles.keys}>
        {options.map((option) => (
          <Key
            key={option.value}
            option={option}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {error ? (
        <Text role="alert" variant="small" colour="bad">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themed((colours) => ({
  field: { gap: space.xs },
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  key: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: size.target,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    backgroundColor: colours.plate,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: size.radius,
  },
  label: { flexShrink: 1 },
  pressed: { backgroundColor: colours.pressed },
  checked: { backgroundColor: colours.ink, borderColor: colours.ink },
}));
