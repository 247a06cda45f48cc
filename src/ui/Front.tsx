import { useIsFocused } from 'expo-router';
import { observable, runInAction } from 'mobx';
import { createContext, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';

/** Whether the screen is in front. `useIsFocused` would redraw it as the user leaves, and this does not. */
export const FrontContext = createContext(observable.box(true));

function Front({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  const [front] = useState(() => observable.box(focused));
  useLayoutEffect(() => runInAction(() => front.set(focused)), [front, focused]);
  return <FrontContext value={front}>{children}</FrontContext>;
}

/** The `screenLayout` of every navigator. */
export function withFront({ children }: { children: ReactNode }): ReactElement {
  return <Front>{children}</Front>;
}
