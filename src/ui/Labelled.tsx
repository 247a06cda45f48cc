import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Label } from '@/i18n/message';
import { Text } from './Text';
import { themed } from './theme';
import { space } from './tokens';

export interface LabelProps {
  label: Label;
  /** The label is only spoken: the placeholder or the context shows it. */
  hideLabel?: boolean;
  hint?: Label;
  error?: Label;
  fill?: boolean;
}

/** A control, with its label above and its error or hint below. */
export function Labelled({
  label,
  hideLabel,
  hint,
  error,
  fill,
  children,
}: LabelProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.field, fill && styles.fill]}>
      {!hideLabel && (
        <Text variant="label" colour="muted">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="small" colour="bad">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" colour="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themed(() => ({
  field: { gap: space.xs },
  fill: { flex: 1, minWidth: 0, alignSelf: 'flex-start' },
}));
