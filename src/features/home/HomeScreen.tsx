import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { HOME, SECTIONS } from '@/features/shell/sections';
import { Cells } from '@/ui/Cells';
import { Plate } from '@/ui/Plate';
import { Screen } from '@/ui/Screen';

export function HomeScreen(): ReactElement {
  return (
    <Screen title={HOME.label} back={false}>
      <Plate flush>
        <Cells
          columns={3}
          cells={SECTIONS.map(({ path, label, icon }) => ({
            label,
            icon,
            onPress: () => router.navigate(path),
          }))}
        />
      </Plate>
    </Screen>
  );
}
