import { useRef, useState } from 'react';
import { useOverlays } from './overlays';

/** What a tap does. It may be async, and it may throw. */
export type Action = () => unknown;

/** Runs an action at most once at a time, and shows its failure. */
export function usePress(action: Action | undefined): { press: () => void; busy: boolean } {
  const overlays = useOverlays();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  async function run(): Promise<void> {
    running.current = true;
    try {
      const result = action?.();
      if (result instanceof Promise) {
        setBusy(true);
        await result;
      }
    } catch (error) {
      overlays.fail(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return { press: () => void (running.current || run()), busy };
}
