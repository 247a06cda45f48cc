import type { Bytes } from '@/services/ports';

export async function openUri(uri: string): Promise<ReadableStream<Bytes>> {
  return (await (await fetch(uri)).blob()).stream();
}
