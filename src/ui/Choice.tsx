import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Label } from '@/i18n/message';
import { Icon, type Glyph } from './Icon';
import { Labelled, type LabelProps } from './Labelled';
import { useT } from './language';
import { Text } from './Text';
import { themed } from './theme';
import { size, space } from './tokens';
import { usePress } from './usePress';

export interface Option<Value extends string> {
  value: Value;
  label: Label;
  icon?: Glyph;
  /** A colour, shown in place of the label, which is then only spoken. */
  swatch?: string;
}

export interface ChoiceProps<Value extends string> extends LabelProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => unknown;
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
  const t = useT();
  const { press } = usePress(onPress);
  const ink = checked ? 'plate' : 'ink';
  return (
    <Pressable
      role="radio"
      aria-label={option.swatch && t(option.label)}
      aria-checked={checked}
      onPress={press}
      style={({ pressed }) => [styles.key, pressed && styles.pressed, checked && styles.checked]}
    >
      {option.icon && <Icon glyph={option.icon} colour={ink} size={16} />}
      {option.swatch ? (
        <View style={[styles.swatch, { backgroundColor: option.swatch }]} />
      ) : (
        <Text variant="label" colour={ink} align="center" style={styles.label}>
          {option.label}
        </Text>
      )}
    </Pressable>
  );
}

/** One of a few options, all in view. More than about six go in a Select. */
export function Choice<Value extends string>({
  options,
  value,
  onChange,
  ...labels
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const t = useT();
  return (
    <Labelled {...labels}>
      <View role="radiogroup" aria-label={t(labels.label)} style={styles.keys}>
        {options.map((option) => (
          <Key
            key={option.value}
            option={option}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Labelled>
  );
}

const useStyles = themed((colours) => ({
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
  swatch: { width: 28, height: 28, borderRadius: 14, borderWidth: 2, borderColor: colours.rule },
  pressed: { backgroundColor: colours.pressed },
  checked: { backgroundColor: colours.ink, borderColor: colours.ink },
}));
