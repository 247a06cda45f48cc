import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Vault } from '@/services/ports';

export function createVault(folder: string): Vault {
  const fileOf = (key: string): string => join(folder, `${key}.vault`);
  return {
    get: async (key) => (existsSync(fileOf(key)) ? readFileSync(fileOf(key), 'utf8') : null),
    async set(key, value) {
      writeFileSync(`${fileOf(key)}.new`, value);
      renameSync(`${fileOf(key)}.new`, fileOf(key));
    },
  };
}
