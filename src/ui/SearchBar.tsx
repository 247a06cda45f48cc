import Search from 'lucide-react-native/icons/search';
import { startTransition, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Label } from '@/i18n/message';
import { Input } from './Input';
import { themed } from './theme';
import { space } from './tokens';

interface Props {
  label: Label;
  /** Called as a transition: the key shows at once, and the list follows. */
  onChange: (value: string) => void;
  autoFocus?: boolean;
  /** Filters, under the box. */
  children?: ReactNode;
}

/** The strip above a List. */
export function SearchBar({ label, onChange, autoFocus, children }: Props): ReactElement {
  const styles = useStyles();
  const [typed, setTyped] = useState('');

  function change(value: string): void {
    setTyped(value);
    startTransition(() => onChange(value));
  }

  return (
    <View style={styles.bar}>
      <Input
        label={label}
        hideLabel
        placeholder={label}
        icon={Search}
        value={typed}
        onChangeText={change}
        autoFocus={autoFocus}
        inputMode="search"
        autoCorrect={false}
        autoCapitalize="none"
        clearButtonMode="while-editing"
      />
      {children}
    </View>
  );
}

const useStyles = themed((colours) => ({
  bar: { padding: space.m, gap: space.s, borderBottomWidth: 1, borderColor: colours.rule },
}));
