import { useRef, type ReactElement } from 'react';
import { Pressable, ScrollView, View, type ScrollViewInstance } from 'react-native';
import type { Option } from './Choice';
import { Text } from './Text';
import { themed } from './theme';
import { size, space } from './tokens';

/** Leaves part of the tab before in view, which shows that the strip scrolls. */
const PEEK = 64;

interface Props<Value extends string> {
  tabs: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function TabStrip<Value extends string>({
  tabs,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollViewInstance>(null);
  return (
    <View style={styles.strip}>
      <ScrollView ref={scroller} role="tablist" horizontal showsHorizontalScrollIndicator={false}>
        {tabs.map((tab) => {
          const selected = tab.value === value;
          return (
            <Pressable
              // A new key lays the chosen tab out again, which brings it into view.
              key={`${tab.value}${selected}`}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(tab.value)}
              onLayout={
                selected
                  ? ({ nativeEvent }) =>
                      scroller.current?.scrollTo({ x: nativeEvent.layout.x - PEEK })
                  : undefined
              }
              style={({ pressed }) => [
                styles.tab,
                selected && styles.selected,
                pressed && styles.pressed,
              ]}
            >
              <Text variant="label" colour={selected ? 'ink' : 'muted'}>
                {tab.label}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = themed((colours) => ({
  strip: { backgroundColor: colours.plate, borderBottomWidth: 1, borderColor: colours.rule },
  tab: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: colours.accent },
  pressed: { backgroundColor: colours.pressed },
}));
