import { router, useLocalSearchParams, type Href } from 'expo-router';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed, useIsWide } from './theme';
import { size } from './tokens';

export const InDetailPaneContext = createContext(false);

export interface Selection {
  selected: string | null;
  /** Shows an item beside the list on a tablet, and opens `href` on a phone. */
  open: (id: string, href: Href) => void;
}

interface Props {
  list: (selection: Selection) => ReactNode;
  detail: (id: string) => ReactNode;
  /** Shown until an item is chosen. */
  placeholder: ReactNode;
}

/** A list beside its detail on tablets. The choice is the route's `selected` parameter. */
export function SplitView({ list, detail, placeholder }: Props): ReactElement {
  const styles = useStyles();
  const wide = useIsWide();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const selected = useLocalSearchParams<{ selected?: string }>().selected || null;
  if (!wide) return <>{list({ selected: null, open: (_id, href) => router.push(href) })}</>;
  return (
    <View style={styles.split}>
      <View style={[styles.list, { width: Math.min(size.listPane, width * 0.37) }]}>
        {list({ selected, open: (id) => router.setParams({ selected: id }) })}
      </View>
      <View key={selected} style={styles.detail}>
        {selected ? (
          <InDetailPaneContext value>{detail(selected)}</InDetailPaneContext>
        ) : (
          <>
            <View style={[styles.band, { height: 56 + insets.top }]} />
            <View style={styles.placeholder}>{placeholder}</View>
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = themed((colours) => ({
  split: { flex: 1, flexDirection: 'row', backgroundColor: colours.ground },
  list: { borderRightWidth: 1, borderColor: colours.outline },
  detail: { flex: 1, minWidth: 0 },
  band: { backgroundColor: colours.band },
  placeholder: { flex: 1, justifyContent: 'center' },
}));
