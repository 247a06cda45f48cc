import { File } from 'expo-file-system';
import type { Bytes } from '@/services/ports';

export function readUri(uri: string): Promise<Bytes> {
  return new File(uri).bytes();
}
