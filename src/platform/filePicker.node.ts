import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { ReadableStream } from 'node:stream/web';
import type { FilePicker, PickedFile } from '@/services/ports';

export async function fileAt(path: string): Promise<PickedFile> {
  return {
    name: basename(path),
    size: (await stat(path)).size,
    read: async () => new Uint8Array(await readFile(path)),
    open: async () => ReadableStream.from(createReadStream(path)) as never,
  };
}

/** Always picks the same file, or none. */
export function createFilePicker(path: string | null): FilePicker {
  return { pick: async () => (path === null ? null : fileAt(path)) };
}
