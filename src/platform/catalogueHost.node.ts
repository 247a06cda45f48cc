import type { CatalogueHost } from '@/services/ports';

export function createCatalogueHost(address: string | null): CatalogueHost {
  return {
    get: async (path, signal) =>
      address === null ? null : fetch(`${address}/${path}`, { signal, redirect: 'error' }),
  };
}
