import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import type { Label } from '@/i18n/message';
import { Icon, type Glyph } from './Icon';
import { useT } from './language';
import { Text } from './Text';
import { themed, useColours } from './theme';
import { size, space, type Colours } from './tokens';
import { usePress, type Action } from './usePress';

const inks = { primary: 'onAccent', secondary: 'ink', quiet: 'accentInk', danger: 'bad' } as const;

interface ButtonProps {
  label: Label;
  onPress: Action;
  /** One primary button a screen: its next step. */
  variant?: keyof typeof inks;
  icon?: Glyph;
  disabled?: boolean;
  /** An equal share of its row. */
  fill?: boolean;
  /** Its own width, and a share of what is left: for a row that wraps. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  disabled,
  fill,
  grow,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const t = useT();
  const { press, busy } = usePress(onPress);
  const ink = disabled ? 'muted' : inks[variant];
  return (
    <Pressable
      role="button"
      aria-label={t(label)}
      aria-busy={busy}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        fill && styles.fill,
        grow && styles.grow,
        disabled && styles.disabled,
        pressed && styles.pressed,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[ink]} />
      ) : (
        icon && <Icon glyph={icon} colour={ink} size={20} />
      )}
      <Text variant="strong" colour={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

export interface IconAction {
  label: Label;
  icon: Glyph;
  onPress: Action;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  disabled,
  colour = 'ink',
}: IconAction & { colour?: keyof Colours }): ReactElement {
  const styles = useStyles();
  const t = useT();
  const { press } = usePress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={t(label)}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [styles.icon, (pressed || disabled) && styles.faded]}
    >
      <Icon glyph={icon} colour={colour} />
    </Pressable>
  );
}

const useStyles = themed((colours) => ({
  button: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: size.radius,
    borderWidth: 1,
  },
  primary: { backgroundColor: colours.accent, borderColor: colours.accent },
  secondary: { backgroundColor: colours.plate, borderColor: colours.outline },
  quiet: { borderColor: 'transparent' },
  danger: { backgroundColor: colours.plate, borderColor: colours.bad },
  disabled: { backgroundColor: colours.pressed, borderColor: colours.rule },
  pressed: { opacity: 0.7 },
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1, maxWidth: '100%' },
  label: { flexShrink: 1 },
  icon: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
  faded: { opacity: 0.4 },
}));
