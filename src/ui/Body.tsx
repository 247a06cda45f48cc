import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FieldScroller, WEB_TAB_STOP } from './keyboard';
import { themed } from './theme';
import { size, space } from './tokens';

/** True where a tab bar already keeps content clear of the home bar. */
export const AboveTabBarContext = createContext(false);

export interface BodyProps {
  children: ReactNode;
  /** False when the content is a List, a canvas, or brings its own Body. */
  scroll?: boolean;
  /** Stays under the thumb: the running total and the main action. */
  footer?: ReactNode;
}

/** The content of a screen, a tab or a sheet, with its footer. */
export function Body({ children, scroll = true, footer }: BodyProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = space.m + (useContext(AboveTabBarContext) ? 0 : insets.bottom);
  return (
    <>
      {scroll ? (
        <FieldScroller
          tabIndex={WEB_TAB_STOP}
          style={styles.grow}
          contentContainerStyle={[styles.content, styles.column, !footer && { paddingBottom }]}
        >
          {children}
        </FieldScroller>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View style={styles.footer}>
          <View style={[styles.actions, styles.column, { paddingBottom }]}>{footer}</View>
        </View>
      ) : null}
    </>
  );
}

const useStyles = themed((colours) => ({
  fill: { flex: 1 },
  grow: { flexGrow: 1, flexShrink: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  content: { padding: space.m, gap: space.m },
  footer: { backgroundColor: colours.plate, borderTopWidth: 1, borderColor: colours.rule },
  actions: { paddingHorizontal: space.m, paddingTop: space.m, gap: space.s },
}));
