import { Directory, File, Paths } from 'expo-file-system';
import type { Files } from '@/services/ports';

// iOS moves the app's folder at each update, so no absolute path is ever stored.
const fileOf = (folder: string, name: string): File => new File(Paths.document, folder, name);

/** In the cache folder: the pickers', the image converter's, and the outbox's two. */
const COPY_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'outbox', 'large'];

export const files: Files = {
  async write(folder, name, bytes) {
    new Directory(Paths.document, folder).create({ idempotent: true });
    await fileOf(folder, name).write(bytes);
  },
  read: (folder, name) => fileOf(folder, name).bytes(),
  uri: async (folder, name) => fileOf(folder, name).uri,
  remove: async (folder, name) => fileOf(folder, name).delete(),
  async clear(folder) {
    const directory = new Directory(Paths.document, folder);
    if (directory.exists) directory.delete();
  },
  async removeCopies(before) {
    for (const name of COPY_FOLDERS) {
      const directory = new Directory(Paths.cache, name);
      for (const copy of directory.exists ? directory.list() : [])
        if (copy instanceof File && (copy.lastModified ?? 0) < before.getTime()) copy.delete();
    }
  },
};
