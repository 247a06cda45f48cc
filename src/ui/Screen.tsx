import { useIsFocused } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useContext, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '@/i18n/common';
import type { Label } from '@/i18n/message';
import { Body, type BodyProps } from './Body';
import { IconButton, type IconAction } from './Button';
import { AboveKeyboard } from './keyboard';
import { goBack } from './navigation';
import { InDetailPaneContext } from './SplitView';
import { Text } from './Text';
import { themed } from './theme';
import { space } from './tokens';

interface Props extends BodyProps {
  title: Label;
  subtitle?: Label;
  /** False on the sections, which the tab bar or the sidebar leads to. */
  back?: boolean;
  /** Three at most: the rest go in an ActionMenu. */
  actions?: readonly IconAction[];
}

export function Screen({
  title,
  subtitle,
  back = true,
  actions = [],
  ...body
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const canGoBack = !useContext(InDetailPaneContext) && back;
  // On web a tab that is not in front stays in the page, within reach of the Tab key.
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <AboveKeyboard style={[styles.screen, hidden && styles.hidden]}>
      <View style={[styles.band, { paddingTop: insets.top }]}>
        {canGoBack && (
          <IconButton
            label={common.back}
            icon={ArrowLeft}
            colour="onBand"
            onPress={() => goBack()}
          />
        )}
        <View style={[styles.titles, !canGoBack && styles.first]}>
          <Text role="heading" variant="title" colour="onBand" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" colour="onBandMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions.map((action, index) => (
          <IconButton key={index} {...action} colour="onBand" />
        ))}
      </View>
      <Body {...body} />
    </AboveKeyboard>
  );
}

const useStyles = themed((colours) => ({
  screen: { backgroundColor: colours.ground },
  hidden: { display: 'none' },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    backgroundColor: colours.band,
  },
  titles: {
    flex: 1,
    minWidth: 0,
    minHeight: 56,
    paddingVertical: space.xs,
    justifyContent: 'center',
  },
  first: { paddingLeft: space.m },
}));
