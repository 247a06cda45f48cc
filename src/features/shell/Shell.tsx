import { Stack, usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AboveTabBarContext } from '@/ui/Body';
import { withFront } from '@/ui/Front';
import { OverlayHost } from '@/ui/OverlayHost';
import { themed, useCanTurn, useIsWide } from '@/ui/theme';
import { SectionBar } from './SectionBar';
import { SECTIONS } from './sections';

/** Onboarding has nowhere to lead yet, and a customer who signs must not wander into other files. */
const FULL_SCREEN = /^\/onboarding|\/sign$/;

function Sidebar(): ReactElement | null {
  const path = usePathname();
  return useIsWide() && !FULL_SCREEN.test(path) ? <SectionBar side /> : null;
}

export function Shell(): ReactElement {
  const styles = useStyles();
  const canTurn = useCanTurn();
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.shell}>
      <Sidebar />
      <View style={styles.main}>
        <Stack
          screenLayout={withFront}
          screenOptions={{
            headerShown: false,
            contentStyle: styles.ground,
            orientation: canTurn ? 'default' : 'portrait_up',
            // From iOS 26 a swipe to the right goes back from anywhere, in the middle of a signature too.
            fullScreenGestureEnabled: false,
          }}
        />
      </View>
      <OverlayHost />
    </SafeAreaView>
  );
}

export function SectionTabs(): ReactElement {
  const styles = useStyles();
  const wide = useIsWide();
  return (
    <AboveTabBarContext value={!wide}>
      <Tabs
        screenLayout={withFront}
        tabBar={() => (wide ? null : <SectionBar />)}
        screenOptions={{ headerShown: false, sceneStyle: styles.ground }}
      >
        <Tabs.Screen name="index" />
        {SECTIONS.map(({ path }) => (
          <Tabs.Screen key={path} name={path.slice(1)} />
        ))}
      </Tabs>
    </AboveTabBarContext>
  );
}

const useStyles = themed((colours) => ({
  shell: { flex: 1, flexDirection: 'row', backgroundColor: colours.band },
  main: { flex: 1, minWidth: 0 },
  ground: { backgroundColor: colours.ground },
}));
