import { getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Vault } from '@/services/ports';

export const vault: Vault = {
  get: (key) => getItemAsync(key),
  set: (key, value) => setItemAsync(key, value),
};
