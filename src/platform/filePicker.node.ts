import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import type { FilePicker, PickedFile } from '@/services/ports';

export async function fileAt(path: string): Promise<PickedFile> {
  return {
    name: basename(path),
    size: (await stat(path)).size,
    read: async () => new Uint8Array(await readFile(path)),
  };
}

/** Always picks the same file, or none. */
export function createFilePicker(path: string | null): FilePicker {
  return { pick: async () => (path === null ? null : fileAt(path)) };
}
