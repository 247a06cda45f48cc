import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '@/i18n/common';
import type { Label } from '@/i18n/message';
import { AboveTabBarContext, Body, type BodyProps } from './Body';
import { IconButton } from './Button';
import { AboveKeyboard } from './keyboard';
import { Layer } from './Layer';
import { OverlayHost } from './OverlayHost';
import { Text } from './Text';
import { themed, useIsWide } from './theme';
import { space } from './tokens';

interface Props extends BodyProps {
  title: Label;
  /** Without it, the user cannot close the sheet. */
  onClose?: () => unknown;
}

/** A panel over the screen, open for as long as it is rendered. It steps aside for the paywall. */
export function Sheet({ title, onClose, ...body }: Props): ReactElement | null {
  const styles = useStyles();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  if (!useIsFocused()) return null;
  return (
    <Layer label={title} onClose={() => void onClose?.()}>
      <AboveKeyboard
        style={[styles.place, wide && styles.centred, { paddingTop: insets.top + space.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={styles.scrim} onPress={onClose} />
        <View
          testID="sheet"
          style={[styles.sheet, body.scroll === false && styles.tall, wide && styles.floating]}
        >
          <View style={styles.head}>
            <Text role="heading" variant="title" fill>
              {title}
            </Text>
            {onClose && <IconButton label={common.close} icon={X} onPress={onClose} />}
          </View>
          <AboveTabBarContext value={wide}>
            <Body {...body} />
          </AboveTabBarContext>
        </View>
      </AboveKeyboard>
      <OverlayHost />
    </Layer>
  );
}

const useStyles = themed((colours) => ({
  place: { justifyContent: 'flex-end', alignItems: 'center' },
  centred: { justifyContent: 'center' },
  scrim: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colours.scrim,
  },
  sheet: { width: '100%', flexShrink: 1, backgroundColor: colours.plate },
  tall: { flexGrow: 1 },
  floating: { maxWidth: 600, marginBottom: space.xl },
  head: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.m,
    borderBottomWidth: 2,
    borderColor: colours.ink,
  },
}));
