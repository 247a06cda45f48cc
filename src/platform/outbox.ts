import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import Share from 'react-native-share';
import type { Outbox, OutgoingFile } from '@/services/ports';

/** Android shares only from the cache folder. */
async function writeToCache({ name, bytes }: OutgoingFile): Promise<string> {
  const folder = new Directory(Paths.cache, 'outbox');
  folder.create({ idempotent: true });
  const file = new File(folder, name);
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
  async print(pdf) {
    await printAsync({ uri: await writeToCache(pdf) });
  },
};
