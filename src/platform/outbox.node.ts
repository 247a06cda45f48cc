import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Outbox, OutgoingFile } from '@/services/ports';

/** Writes what is shared or printed into a folder. */
export function createOutbox(folder: string): Outbox {
  async function share(files: readonly OutgoingFile[]): Promise<void> {
    await mkdir(folder, { recursive: true });
    for (const { name, bytes } of files) await writeFile(join(folder, name), bytes);
  }
  return { share, print: (pdf) => share([pdf]) };
}
