import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { ports } from '@/platform/ports';
import type { Context } from '@/services/context';
import { getLicenceStatus } from '@/services/licence/licence';
import { syncPurchases, watchStore } from '@/services/licence/store';
import { removeOldCopies } from '@/services/oldCopies';
import { openContext } from '@/services/openContext';
import { preferences } from '@/services/preferences';
import { Appearance } from '@/ui/Appearance';
import { KeyboardProvider } from '@/ui/keyboard';
import { Overlays, OverlaysContext } from '@/ui/overlays';
import { ServicesContext } from '@/ui/services';
import { useQuery } from '@/ui/useQuery';

// The connection outlives the error boundary, so what an editor writes as it unmounts still lands.
let started: Promise<Context> | undefined;

async function start(): Promise<Context> {
  const fonts = loadFonts({
    Barlow_400Regular,
    Barlow_600SemiBold,
    BarlowSemiCondensed_600SemiBold,
  });
  const ctx = await openContext(ports);
  await Promise.all([fonts, getLicenceStatus(ctx)]);
  // Days pass in the background: the trial's count and expired quotes are read again.
  AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    ctx.changes.notify();
    void syncPurchases(ctx);
  });
  void watchStore(ctx);
  void removeOldCopies(ctx);
  return ctx;
}

function Preferred({ children }: { children: ReactNode }): ReactElement | null {
  const { data, error } = useQuery(preferences.get);
  if (error) throw error;
  return data ? <Appearance chosen={data}>{children}</Appearance> : null;
}

/** Builds the ports, migrates, and provides the services. A failure goes to the error boundary. */
export function Boot({ children }: { children: ReactNode }): ReactElement | null {
  const [overlays] = useState(() => new Overlays());
  const [{ ctx, error }, setOutcome] = useState<{ ctx?: Context; error?: unknown }>({});
  useEffect(() => {
    (started ??= start()).then(
      (opened) => setOutcome({ ctx: opened }),
      (failure: unknown) => {
        started = undefined;
        setOutcome({ error: failure });
      },
    );
  }, []);
  if (error) throw error;
  if (!ctx) return null;
  return (
    <ServicesContext value={ctx}>
      <OverlaysContext value={overlays}>
        <KeyboardProvider>
          <Preferred>{children}</Preferred>
        </KeyboardProvider>
      </OverlaysContext>
    </ServicesContext>
  );
}
