import { createContext, useContext } from 'react';
import {
  Dimensions,
  StyleSheet,
  useWindowDimensions,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { palettes, TABLET_FROM, WIDE_FROM, type Colours, type Scheme } from './tokens';

export const SchemeContext = createContext<Scheme>('light');

export function useColours(): Colours {
  return palettes[useContext(SchemeContext)];
}

/** Declares a component's styles once for both schemes, and returns the hook that reads them. */
export function themed<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colours: Colours) => Styles,
): () => Styles {
  const sheets = { light: build(palettes.light), dark: build(palettes.dark) };
  StyleSheet.create(sheets.light as Record<string, ViewStyle>);
  StyleSheet.create(sheets.dark as Record<string, ViewStyle>);
  return function useStyles() {
    return sheets[useContext(SchemeContext)];
  };
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** A phone stays upright: on its side, a footer such as the signature's leaves no room to read. */
export function useCanTurn(): boolean {
  // Unfolding a phone changes both its window and its screen.
  useWindowDimensions();
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= TABLET_FROM;
}
