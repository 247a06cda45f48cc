import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { ChoiceProps } from './Choice';
import { Icon } from './Icon';
import { Labelled } from './Labelled';
import { useT } from './language';
import { Plate } from './Plate';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { themed } from './theme';
import { size, space } from './tokens';

const text = {
  choose: { en: 'Choose', fr: 'Choisir' },
};

/** One of many options, picked in a sheet. */
export function Select<Value extends string>({
  options,
  value,
  onChange,
  ...labels
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const t = useT();
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label ?? text.choose;
  return (
    <Labelled {...labels}>
      <Pressable
        role="button"
        aria-label={`${t(labels.label)}, ${t(shown)}`}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [styles.box, pressed && styles.pressed]}
      >
        <Text fill>{shown}</Text>
        <Icon glyph={ChevronDown} colour="muted" size={18} />
      </Pressable>
      {open && (
        <Sheet title={labels.label} onClose={() => setOpen(false)}>
          <Plate flush>
            {options.map((option) => (
              <Row
                key={option.value}
                title={option.label}
                icon={option.value === value ? Check : option.icon}
                selected={option.value === value}
                onPress={() => {
                  setOpen(false);
                  return onChange(option.value);
                }}
              />
            ))}
          </Plate>
        </Sheet>
      )}
    </Labelled>
  );
}

const useStyles = themed((colours) => ({
  box: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: 10,
    backgroundColor: colours.plate,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: size.radius,
  },
  pressed: { backgroundColor: colours.pressed },
}));
