import { observer } from 'mobx-react-lite';
import { useEffect, useId, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '@/i18n/common';
import { Button } from './Button';
import { Layer } from './Layer';
import { Column } from './layout';
import { useOverlays, type Question, type Toast } from './overlays';
import { Text } from './Text';
import { themed } from './theme';
import { size, space } from './tokens';
import { usePress } from './usePress';

const TOAST_MS = { plain: 3000, undoable: 8000 };

function DialogView({ question }: { question: Question }): ReactElement {
  const styles = useStyles();
  const { answer } = useOverlays();
  const { title, body, confirm, destructive } = question;
  return (
    <Layer label={title} onClose={() => answer(false)}>
      <View style={styles.scrim}>
        <View style={styles.dialog} testID="dialog">
          <Text role="heading" variant="title">
            {title}
          </Text>
          {body ? (
            <ScrollView>
              <Text>{body}</Text>
            </ScrollView>
          ) : null}
          <Column gap="s">
            {confirm ? (
              <Button
                label={confirm}
                variant={destructive ? 'danger' : 'primary'}
                onPress={() => answer(true)}
              />
            ) : null}
            <Button label={confirm ? common.cancel : common.close} onPress={() => answer(false)} />
          </Column>
        </View>
      </View>
    </Layer>
  );
}

function ToastView({ shown }: { shown: Toast }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { toast } = useOverlays();
  const { press } = usePress(() => {
    toast(null);
    return shown.undo?.();
  });
  useEffect(() => {
    const timer = setTimeout(() => toast(null), shown.undo ? TOAST_MS.undoable : TOAST_MS.plain);
    return () => clearTimeout(timer);
  }, [shown, toast]);
  // It covers the title only: the footer, the keyboard and the band's buttons stay free.
  return (
    <View style={[styles.toastPlace, { top: top + space.xs }]}>
      <View role="status" aria-live="polite" style={styles.toast}>
        <Text variant="small" colour="onPaper" style={styles.words}>
          {shown.text}
        </Text>
        {shown.undo && (
          <Pressable role="button" onPress={press} style={styles.undo}>
            <Text variant="strong" colour="onAccent">
              {common.undo}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

export const OverlayHost = observer(function OverlayHost(): ReactElement | null {
  const overlays = useOverlays();
  const id = useId();
  useEffect(() => {
    overlays.addHost(id);
    return () => overlays.removeHost(id);
  }, [overlays, id]);
  if (overlays.hosts.at(-1) !== id) return null;
  return (
    <>
      {overlays.shownToast && <ToastView shown={overlays.shownToast} />}
      {overlays.dialog && <DialogView question={overlays.dialog} />}
    </>
  );
});

const useStyles = themed((colours) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colours.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 440,
    maxHeight: '90%',
    padding: space.l,
    gap: space.l,
    backgroundColor: colours.plate,
  },
  toastPlace: {
    position: 'absolute',
    left: 52,
    right: 52,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colours.paper,
    borderWidth: 1,
    borderColor: colours.outline,
    pointerEvents: 'box-none',
  },
  words: { flexShrink: 1, paddingHorizontal: space.m, paddingVertical: space.xs },
  undo: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: space.m,
    backgroundColor: colours.accent,
  },
}));
