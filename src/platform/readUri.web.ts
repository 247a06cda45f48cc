import type { Bytes } from '@/services/ports';

export async function readUri(uri: string): Promise<Bytes> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}
