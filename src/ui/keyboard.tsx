import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps, type ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardProvider,
  useKeyboardState,
} from 'react-native-keyboard-controller';

export { KeyboardProvider };

export const WEB_TAB_STOP: 0 | undefined = undefined;

/** Shrinks above the keyboard, so that a footer stays in reach and no field is covered. */
export function AboveKeyboard({ style, ...rest }: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]} {...rest} />;
}

export function FieldScroller(props: ScrollViewProps): ReactElement {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

export function useKeyboardIsOpen(): boolean {
  return useKeyboardState(({ isVisible }) => isVisible);
}
