import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';
import type { Label } from '@/i18n/message';
import { Icon, type Glyph } from './Icon';
import { Labelled, type LabelProps } from './Labelled';
import { useT } from './language';
import { Text } from './Text';
import { themed, useColours } from './theme';
import { size, space, typeScale } from './tokens';

export interface InputProps
  extends LabelProps, Omit<TextInputProps, 'placeholder' | 'style' | 'onBlur' | 'onFocus'> {
  placeholder?: Label;
  unit?: string;
  icon?: Glyph;
  /** A button inside the box, at its end. */
  end?: ReactNode;
  onBlur?: () => void;
  ref?: Ref<TextInputInstance>;
}

export function Input({
  label,
  hideLabel,
  placeholder,
  hint,
  error,
  unit,
  icon,
  end,
  fill,
  onBlur,
  ...input
}: InputProps): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const t = useT();
  const [focused, setFocused] = useState(false);
  return (
    <Labelled label={label} hideLabel={hideLabel} hint={hint} error={error} fill={fill}>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          error ? styles.invalid : null,
          end ? styles.ended : null,
        ]}
      >
        {icon && <Icon glyph={icon} colour="muted" size={20} />}
        <TextInput
          aria-label={t(label)}
          placeholder={placeholder && t(placeholder)}
          placeholderTextColor={colours.outline}
          style={[styles.input, input.multiline && styles.multiline]}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          {...input}
        />
        {unit ? (
          <Text variant="small" colour="muted">
            {unit}
          </Text>
        ) : null}
        {end}
      </View>
    </Labelled>
  );
}

const useStyles = themed((colours) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    backgroundColor: colours.plate,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: size.radius,
  },
  focused: {
    borderColor: colours.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colours.accent,
  },
  ended: { gap: 0, paddingRight: 0 },
  invalid: { borderColor: colours.bad },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target - 2,
    padding: 0,
    color: colours.ink,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: space.s, textAlignVertical: 'top' },
}));
