import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { space } from './tokens';

interface Props {
  children?: ReactNode;
  gap?: keyof typeof space | 'none';
  pad?: keyof typeof space;
  /** Takes an equal share of its parent's free space. */
  fill?: boolean;
  align?: ViewStyle['alignItems'];
  testID?: string;
}

function box({ gap = 'm', pad, fill, align }: Props): ViewStyle {
  return {
    gap: gap === 'none' ? 0 : space[gap],
    padding: pad && space[pad],
    alignItems: align,
    ...(fill && { flex: 1, minWidth: 0 }),
  };
}

export function Column(props: Props): ReactElement {
  return (
    <View testID={props.testID} style={box(props)}>
      {props.children}
    </View>
  );
}

export function Inline({
  wrap,
  spread,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }): ReactElement {
  const row: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: spread ? 'space-between' : 'flex-start',
  };
  return (
    <View testID={props.testID} style={[box({ align: 'center', gap: 's', ...props }), row]}>
      {props.children}
    </View>
  );
}
