import { hash, randomUUID } from 'node:crypto';
import type { Hashing } from '@/services/ports';

export const hashing: Hashing = {
  uuid: () => randomUUID(),
  sha256: async (bytes) => hash('sha256', bytes),
};
