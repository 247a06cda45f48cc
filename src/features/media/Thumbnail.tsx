import type { ReactElement } from 'react';
import { Image, Pressable, View } from 'react-native';
import type { Label } from '@/i18n/message';
import { getMediaUri } from '@/services/media/mediaFiles';
import { useT } from '@/ui/language';
import { Text } from '@/ui/Text';
import { themed } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { usePress, type Action } from '@/ui/usePress';
import { useQueryOnce } from '@/ui/useQuery';

interface Props {
  id: string;
  label: Label;
  caption?: Label;
  onPress: Action;
}

/** A square that takes its parent's width. */
export function Thumbnail({ id, label, caption, onPress }: Props): ReactElement {
  const styles = useStyles();
  const t = useT();
  const { press } = usePress(onPress);
  const uri = useQueryOnce(getMediaUri, id, 'small').data;
  return (
    <Pressable
      role="button"
      aria-label={t(label)}
      testID="thumbnail"
      onPress={press}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      {uri && <Image aria-hidden source={{ uri }} style={styles.picture} />}
      {caption ? (
        <View style={styles.caption}>
          <Text variant="label" colour="onBand" numberOfLines={1}>
            {caption}
          </Text>
        </View>
      ) : null}
    </Pressable>
  );
}

const useStyles = themed((colours) => ({
  cell: { aspectRatio: 1, margin: 1, backgroundColor: colours.pressed },
  picture: { flex: 1 },
  pressed: { opacity: 0.7 },
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: space.xs,
    backgroundColor: colours.band,
  },
}));
