import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Label } from '@/i18n/message';
import { Input } from './Input';
import { themed } from './theme';
import { space } from './tokens';

interface Props {
  label: Label;
  value: string;
  onChange: (value: string) => void;
  /** Filters, under the box. */
  children?: ReactNode;
}

/** The strip above a List. */
export function SearchBar({ label, value, onChange, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Input
        label={label}
        hideLabel
        placeholder={label}
        icon={Search}
        value={value}
        onChangeText={onChange}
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
