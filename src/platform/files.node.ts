import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Files } from '@/services/ports';

export function createFiles(root: string): Files {
  return {
    async write(folder, name, bytes) {
      await mkdir(join(root, folder), { recursive: true });
      await writeFile(join(root, folder, name), bytes);
    },
    read: async (folder, name) => new Uint8Array(await readFile(join(root, folder, name))),
    uri: async (folder, name) => pathToFileURL(join(root, folder, name)).href,
    remove: (folder, name) => rm(join(root, folder, name)),
    clear: (folder) => rm(join(root, folder), { recursive: true, force: true }),
    // Node reads and writes files where they are.
    removeCopies: async () => undefined,
  };
}
