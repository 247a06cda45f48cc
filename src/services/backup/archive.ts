// A backup is a tar file. Each entry is named kind/name/hash, so that it is checked before it is used.
// The header comes first, and the seal last: it holds the hash of all the names before it.
import { createTarDecoder, createTarPacker } from 'modern-tar';
import { Refusal } from '@/domain/refusal';
import type { Bytes, Hashing, PickedFile } from '../ports';
import { archiveText as text, MAX_ARCHIVE_GB, MAX_ENTRY_MB } from './archiveText';

const ENTRY_NAME = /^(header|rows|blobs|media|seal)\/(\w[\w.-]{0,99})\/([0-9a-f]{64})$/;

export interface Entry {
  kind: 'header' | 'rows' | 'blobs' | 'media' | 'seal';
  name: string;
  bytes: Bytes;
}

export type AddEntry = (entry: Entry) => Promise<void>;

const sealOf = (hashing: Hashing, names: string[]): Promise<string> =>
  hashing.sha256(new TextEncoder().encode(names.join('\n')));

/** Hands `send` the archive as a stream, which `fill` feeds no faster than it is read. */
export async function writeArchive<Sent>(
  hashing: Hashing,
  fill: (add: AddEntry) => Promise<void>,
  send: (archive: ReadableStream<Bytes>) => Promise<Sent>,
): Promise<Sent> {
  const { readable, controller } = createTarPacker();
  const names: string[] = [];

  async function add({ kind, name, bytes }: Entry): Promise<void> {
    if (bytes.length > MAX_ENTRY_MB * 1e6) throw new Refusal(text.tooBig);
    const path = `${kind}/${name}/${await hashing.sha256(bytes)}`;
    names.push(path);
    const body = controller.add({ name: path, size: bytes.length, type: 'file' }).getWriter();
    await body.write(bytes);
    await body.close();
  }

  async function pack(): Promise<void> {
    await fill(add);
    await add({
      kind: 'seal',
      name: 'names',
      bytes: new TextEncoder().encode(await sealOf(hashing, names)),
    });
    controller.finalize();
  }

  const packing = pack().catch((error: unknown) => controller.error(error));
  try {
    return await send(readable as ReadableStream<Bytes>);
  } catch (error) {
    // It may hold the database, and would wait for ever on a stream that no one reads.
    controller.error(error);
    throw error;
  } finally {
    await packing;
  }
}

async function readBody(body: ReadableStream<Uint8Array>, size: number): Promise<Bytes> {
  const bytes = new Uint8Array(size);
  const reader = body.getReader();
  for (let at = 0, chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    bytes.set(chunk.value, at);
    at += chunk.value.length;
  }
  return bytes;
}

/** Gives each checked entry to `take`, and resolves only if the archive is whole. Its flaws are Refusals. */
export async function readArchive(
  hashing: Hashing,
  file: PickedFile,
  take: AddEntry,
  onProgress: (share: number) => void,
): Promise<void> {
  if (file.size > MAX_ARCHIVE_GB * 1e9) throw new Refusal(text.tooBig);
  const entries = (await file.open()).pipeThrough(createTarDecoder({ strict: true })).getReader();
  const names: string[] = [];
  let read = 0;

  function unreadable(error: unknown): never {
    if (names.length === 0) throw new Refusal(text.foreign(file.name));
    throw new Refusal(/truncated/i.test(String(error)) ? text.cutOff : text.altered);
  }

  try {
    for (;;) {
      const { value } = await entries.read().catch(unreadable);
      if (!value) return unreadable('truncated');
      const { name: path, size, type } = value.header;
      const [, kind, name = '', sha256] = ENTRY_NAME.exec(path) ?? [];
      if (names.length === 0 && kind !== 'header') throw new Refusal(text.foreign(file.name));
      if (!kind || type !== 'file') throw new Refusal(text.outside);
      read += size;
      if (size > MAX_ENTRY_MB * 1e6 || read > MAX_ARCHIVE_GB * 1e9) throw new Refusal(text.tooBig);
      names.push(path);
      const bytes = await readBody(value.body, size).catch(unreadable);
      if ((await hashing.sha256(bytes)) !== sha256) throw new Refusal(text.altered);
      if (kind === 'seal') {
        if (new TextDecoder().decode(bytes) !== (await sealOf(hashing, names.slice(0, -1))))
          throw new Refusal(text.altered);
        return;
      }
      await take({ kind: kind as Entry['kind'], name, bytes });
      onProgress(read / file.size);
    }
  } finally {
    await entries.cancel().catch(() => undefined);
  }
}
