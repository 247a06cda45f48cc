import { fromByteArray } from 'base64-js';

export function jpegUri(bytes: Uint8Array): string {
  return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
}
