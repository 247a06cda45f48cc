import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { common } from '@/i18n/common';
import { Appearance } from '@/ui/Appearance';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { describeFailure } from '@/ui/failure';
import { Overlays, OverlaysContext } from '@/ui/overlays';
import { themed } from '@/ui/theme';

const text = {
  title: { en: 'The app cannot go on', fr: 'L’application ne peut pas continuer' },
};

function Failure({ error, retry }: ErrorBoundaryProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState icon={CircleAlert} title={text.title} hint={describeFailure(error)}>
        <Button label={common.retry} variant="primary" onPress={retry} />
      </EmptyState>
    </View>
  );
}

/** The error boundary. Editors write what they hold as they unmount, and nothing here touches data. */
export function FailureScreen(props: ErrorBoundaryProps): ReactElement {
  const [overlays] = useState(() => new Overlays());
  return (
    <OverlaysContext value={overlays}>
      <Appearance>
        <Failure {...props} />
      </Appearance>
    </OverlaysContext>
  );
}

const useStyles = themed((colours) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colours.ground },
}));
