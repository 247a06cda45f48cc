import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WEB_TAB_STOP } from './keyboard';

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  empty?: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  /** Rows redraw when their item changes, or this: pass what else they show, such as the selection. */
  extraData?: unknown;
  columns?: number;
  /** An estimate. */
  rowHeight?: number;
  onEndReached?: () => void;
}

/** A list of any length. It scrolls by itself, so its Screen or Sheet has `scroll={false}`. */
export function List<Item>({
  items,
  keyOf,
  renderItem,
  empty,
  header,
  footer,
  extraData,
  columns,
  rowHeight = 60,
  onEndReached,
}: Props<Item>): ReactElement {
  return (
    <LegendList
      tabIndex={WEB_TAB_STOP}
      style={styles.list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListEmptyComponent={empty}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      extraData={extraData}
      numColumns={columns}
      onEndReached={onEndReached}
      estimatedItemSize={rowHeight}
      recycleItems={false}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
