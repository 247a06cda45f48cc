import { Directory, File, Paths } from 'expo-file-system';
import type { Files } from '@/services/ports';

// iOS moves the app's folder at each update, so no absolute path is ever stored.
const fileOf = (folder: string, name: string): File => new File(Paths.document, folder, name);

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
};
