import type { Files } from '@/services/ports';

const uris = new Map<string, string>();

async function directory(folder: string): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(`files-${folder}`, {
    create: true,
  });
}

async function fileOf(folder: string, name: string): Promise<File> {
  return (await (await directory(folder)).getFileHandle(name)).getFile();
}

/** The one copy that a browser makes: that of a backup on its way out. */
export async function outgoingFile(): Promise<FileSystemFileHandle> {
  return (await navigator.storage.getDirectory()).getFileHandle('outgoing', { create: true });
}

export const files: Files = {
  async write(folder, name, bytes) {
    const stream = await (
      await (await directory(folder)).getFileHandle(name, { create: true })
    ).createWritable();
    await stream.write(bytes);
    await stream.close();
  },
  read: async (folder, name) => new Uint8Array(await (await fileOf(folder, name)).arrayBuffer()),
  async uri(folder, name) {
    const key = `${folder}/${name}`;
    const uri = uris.get(key) ?? URL.createObjectURL(await fileOf(folder, name));
    uris.set(key, uri);
    return uri;
  },
  remove: async (folder, name) => (await directory(folder)).removeEntry(name),
  async clear(folder) {
    uris.clear();
    await (
      await navigator.storage.getDirectory()
    ).removeEntry((await directory(folder)).name, { recursive: true });
  },
  async removeCopies(before) {
    const handle = await outgoingFile();
    if ((await handle.getFile()).lastModified < before.getTime())
      await (await navigator.storage.getDirectory()).removeEntry(handle.name);
  },
};
