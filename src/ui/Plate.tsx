import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Label } from '@/i18n/message';
import { Text } from './Text';
import { themed } from './theme';
import { space } from './tokens';

interface Props {
  title?: Label;
  /** Beside the title: a badge, a figure or an icon button. */
  aside?: ReactNode;
  /** No padding, for rows and cells that run from edge to edge. */
  flush?: boolean;
  children: ReactNode;
  testID?: string;
}

/** A ruled panel with its title stamped on top. */
export function Plate({ title, aside, flush, children, testID }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.plate} testID={testID}>
      {title ? (
        <View style={styles.head}>
          <Text role="heading" aria-level={2} variant="stamp" fill>
            {title}
          </Text>
          {aside}
        </View>
      ) : null}
      <View style={flush ? styles.flush : styles.body}>{children}</View>
    </View>
  );
}

const useStyles = themed((colours) => ({
  plate: { backgroundColor: colours.plate, borderWidth: 1, borderColor: colours.rule },
  head: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    borderBottomWidth: 2,
    borderColor: colours.ink,
  },
  body: { padding: space.m, gap: space.m },
  // The last row's rule lies on the plate's own edge.
  flush: { marginBottom: -1 },
}));
