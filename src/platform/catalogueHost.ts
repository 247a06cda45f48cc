import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';
import type { CatalogueHost } from '@/services/ports';

/** The folder that holds `catalogue/`. The web app finds it beside itself unless the build names another. */
function address(): string | null {
  const set = (process.env.EXPO_PUBLIC_CATALOGUE_URL as string | undefined)?.replace(/\/$/, '');
  if (set) return __DEV__ || set.startsWith('https://') ? set : null;
  return Platform.OS === 'web' ? '' : null;
}

export const catalogueHost: CatalogueHost = {
  async get(path, signal) {
    const base = address();
    return base === null
      ? null
      : fetch(`${base}/${path}`, { signal, credentials: 'omit', redirect: 'error' });
  },
};
