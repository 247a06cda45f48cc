import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ChoiceProps } from './Choice';
import { Icon } from './Icon';
import { useT } from './language';
import { Text } from './Text';
import { themed } from './theme';
import { size } from './tokens';

/** The tools of a canvas, each an icon over its name, on one line. */
export function ToolBar<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const t = useT();
  return (
    <View role="radiogroup" testID="unscaled" aria-label={t(label)} style={styles.bar}>
      {options.map((option) => {
        const checked = option.value === value;
        const ink = checked ? 'plate' : 'ink';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.tool,
              pressed && styles.pressed,
              checked && styles.checked,
            ]}
          >
            {option.icon && <Icon glyph={option.icon} colour={ink} size={20} />}
            <Text variant="label" colour={ink} maxFontSizeMultiplier={1}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = themed((colours) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colours.plate,
    borderTopWidth: 1,
    borderColor: colours.rule,
  },
  tool: {
    flexGrow: 1,
    minWidth: size.target,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  pressed: { backgroundColor: colours.pressed },
  checked: { backgroundColor: colours.ink },
}));
