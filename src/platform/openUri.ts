import { File, FileMode } from 'expo-file-system';
import type { Bytes } from '@/services/ports';

const CHUNK_BYTES = 1 << 20;

/** The library's own stream reads a kilobyte at a time. */
export async function openUri(uri: string): Promise<ReadableStream<Bytes>> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  return new ReadableStream({
    async pull(controller) {
      const chunk = await handle.readBytes(CHUNK_BYTES);
      if (chunk.length > 0) return controller.enqueue(chunk);
      handle.close();
      controller.close();
    },
    cancel: () => handle.close(),
  });
}
