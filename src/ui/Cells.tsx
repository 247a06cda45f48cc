import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Label } from '@/i18n/message';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { themed } from './theme';
import { size, space } from './tokens';
import { usePress, type Action } from './usePress';

export interface Cell {
  label: Label;
  value?: Label;
  icon?: Glyph;
  onPress?: Action;
  testID?: string;
}

interface Props {
  cells: readonly Cell[];
  columns?: number;
  variant?: 'strong' | 'title' | 'figure';
}

function CellView({
  cell,
  columns,
  variant,
}: Required<Omit<Props, 'cells'>> & { cell: Cell }): ReactElement {
  const styles = useStyles();
  const { press } = usePress(cell.onPress);
  const width = { flexBasis: `${Math.floor(100 / columns)}%` } as const;
  const content = (
    <>
      {cell.icon && <Icon glyph={cell.icon} colour="accentInk" />}
      <Text variant="label" colour={cell.value === undefined ? 'ink' : 'muted'}>
        {cell.label}
      </Text>
      {cell.value !== undefined && (
        <Text variant={variant} testID={cell.testID}>
          {cell.value}
        </Text>
      )}
    </>
  );
  const tight = columns > 2 && styles.tight;
  if (!cell.onPress) return <View style={[styles.cell, tight, width]}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={press}
      style={({ pressed }) => [styles.cell, tight, width, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

/** Labelled values in a ruled grid, as on a rating plate. It goes in a flush Plate. */
export function Cells({ cells, columns = 2, variant = 'strong' }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {cells.map((cell, index) => (
        <CellView key={index} cell={cell} columns={columns} variant={variant} />
      ))}
    </View>
  );
}

const useStyles = themed((colours) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginRight: -1 },
  cell: {
    flexGrow: 1,
    minWidth: 0,
    minHeight: size.target,
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: space.s,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
  tight: { paddingRight: 2 },
  pressed: { backgroundColor: colours.pressed },
}));
