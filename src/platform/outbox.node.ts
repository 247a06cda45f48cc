import { createWriteStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Outbox, OutgoingFile } from '@/services/ports';

/** Writes what is shared or printed into a folder. */
export function createOutbox(folder: string): Outbox {
  async function share(files: readonly OutgoingFile[]): Promise<void> {
    await mkdir(folder, { recursive: true });
    for (const { name, bytes } of files) await writeFile(join(folder, name), bytes);
  }
  return {
    share,
    async shareStream({ name }, stream) {
      await mkdir(folder, { recursive: true });
      await pipeline(stream, createWriteStream(join(folder, name)));
      return true;
    },
    print: (pdf) => share([pdf]),
  };
}
