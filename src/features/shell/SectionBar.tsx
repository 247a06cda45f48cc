import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { themed } from '@/ui/theme';
import { size, space } from '@/ui/tokens';
import { HOME, SECTIONS } from './sections';

/** Seven labels do not fit across a phone. Its Home lists every section. */
const PHONE_SECTIONS = 4;

function openSection(path: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}

/** The tab bar of a phone, or the sidebar of a tablet. */
export function SectionBar({ side }: { side?: boolean }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const current = `/${usePathname().split('/')[1] ?? ''}`;
  return (
    <View
      role="tablist"
      testID="unscaled"
      style={
        side
          ? [styles.rail, { paddingTop: insets.top }]
          : [styles.bar, { paddingBottom: insets.bottom }]
      }
    >
      {[HOME, ...(side ? SECTIONS : SECTIONS.slice(0, PHONE_SECTIONS))].map(
        ({ path, label, icon }) => {
          const selected = path === current;
          return (
            <Pressable
              key={path}
              role="tab"
              aria-selected={selected}
              onPress={() => openSection(path)}
              style={({ pressed }) => [
                styles.tab,
                side ? styles.railTab : styles.barTab,
                (pressed || selected) && styles.selected,
              ]}
            >
              <Icon glyph={icon} colour={selected ? 'accent' : 'onBandMuted'} />
              <Text
                variant="label"
                colour={selected ? 'onBand' : 'onBandMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
              >
                {label}
              </Text>
            </Pressable>
          );
        },
      )}
    </View>
  );
}

const useStyles = themed((colours) => ({
  bar: { flexDirection: 'row', backgroundColor: colours.band },
  rail: { width: size.rail, backgroundColor: colours.band },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  barTab: { flexGrow: 1, minHeight: 56, paddingHorizontal: space.xs },
  railTab: { height: 72, flexShrink: 1 },
  selected: { backgroundColor: colours.bandPressed },
}));
