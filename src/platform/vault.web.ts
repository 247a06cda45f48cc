import type { Vault } from '@/services/ports';

export const vault: Vault = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
};
