import { Asset } from 'expo-asset';
import type { Bytes } from '@/services/ports';
import { readUri } from './readUri';

/** Reads a file that Metro bundled. */
export async function readAsset(module: number): Promise<Bytes> {
  const asset = await Asset.fromModule(module).downloadAsync();
  return readUri(asset.localUri ?? asset.uri);
}
