import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Label } from '@/i18n/message';
import { IconButton, type IconAction } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { themed } from './theme';
import { space } from './tokens';
import { usePress, type Action } from './usePress';

interface Props {
  title: Label;
  subtitle?: Label;
  icon?: Glyph;
  /** A figure at the right, above the badge. */
  value?: Label;
  badge?: ReactNode;
  onPress?: Action;
  /** A second target at the end of the row. */
  action?: IconAction;
  selected?: boolean;
  danger?: boolean;
  testID?: string;
}

export function Row({
  title,
  subtitle,
  icon,
  value,
  badge,
  onPress,
  action,
  selected,
  danger,
  testID,
}: Props): ReactElement {
  const styles = useStyles();
  const { press } = usePress(onPress);
  const hasEnd = Boolean(value ?? badge);
  const content = (
    <>
      {icon && <Icon glyph={icon} colour={danger ? 'bad' : 'muted'} />}
      <View style={styles.words}>
        <Text variant="strong" colour={danger ? 'bad' : 'ink'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" colour="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {hasEnd && (
        <View style={styles.end}>
          {value ? (
            <Text variant="strong" align="right">
              {value}
            </Text>
          ) : null}
          {badge}
        </View>
      )}
      {onPress && !action && !hasEnd && <Icon glyph={ChevronRight} colour="outline" size={18} />}
    </>
  );
  return (
    <View testID={testID} style={[styles.row, selected && styles.selected]}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={press}
          style={({ pressed }) => [styles.main, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action && <IconButton {...action} colour="muted" />}
    </View>
  );
}

const useStyles = themed((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colours.plate,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
  main: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  words: { flex: 1, minWidth: 0 },
  end: { alignItems: 'flex-end', gap: 2, maxWidth: '50%' },
  selected: { backgroundColor: colours.accentWash },
  pressed: { backgroundColor: colours.pressed },
}));
