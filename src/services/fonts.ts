import type { FontName } from '@/documents/fonts';
import type { Bytes } from './ports';

export interface Fonts {
  /** A TrueType file that documents embed. */
  load(name: FontName): Promise<Bytes>;
}
