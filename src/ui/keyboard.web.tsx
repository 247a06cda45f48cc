// Browsers keep the focused field in view by themselves.
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as FieldScroller } from 'react-native';

/** Lets the keyboard reach, and so scroll, a region that holds no control. */
export const WEB_TAB_STOP = 0;

export const useKeyboardIsOpen = (): boolean => false;

export function AboveKeyboard({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[styles.fill, style]} {...rest} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
