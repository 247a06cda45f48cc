import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import Share from 'react-native-share';
import type { Outbox, OutgoingFile } from '@/services/ports';

/** Android shares only from the cache folder. */
function cacheFolder(name: string): Directory {
  const folder = new Directory(Paths.cache, name);
  folder.create({ idempotent: true });
  return folder;
}

async function writeToCache({ name, bytes }: OutgoingFile): Promise<string> {
  const file = new File(cacheFolder('outbox'), name);
  await file.write(bytes);
  return file.uri;
}

export const outbox: Outbox = {
  async share(files, note) {
    const urls = await Promise.all(files.map(writeToCache));
    await Share.open({
      ...(urls.length > 0 && { urls, type: files.length === 1 ? files[0]?.mimeType : '*/*' }),
      ...(note && { subject: note.subject, message: note.body }),
      failOnCancel: false,
    });
  },

  async shareStream({ name, mimeType }, stream) {
    // The other app may still be reading after the sheet closes, so it is the next file that removes this one.
    cacheFolder('large').delete();
    const file = new File(cacheFolder('large'), name);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    try {
      await stream
        .pipeTo(new WritableStream({ write: (chunk) => handle.writeBytes(chunk) }))
        .finally(() => handle.close());
    } catch (error) {
      file.delete();
      throw error;
    }
    return (await Share.open({ urls: [file.uri], type: mimeType, failOnCancel: false })).success;
  },

  async print(pdf) {
    await printAsync({ uri: await writeToCache(pdf) });
  },
};
