import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from '@/services/ports';
import { openUri } from './openUri';
import { readUri } from './readUri';

export const filePicker: FilePicker = {
  async pick() {
    // No filter by type: phones give CSV files several, and would hide some.
    const [file] = (await getDocumentAsync({ base64: false })).assets ?? [];
    return file
      ? {
          name: file.name,
          size: file.size ?? 0,
          read: () => readUri(file.uri),
          open: () => openUri(file.uri),
        }
      : null;
  },
};
