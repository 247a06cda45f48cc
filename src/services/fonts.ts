import type { Bytes } from './ports';

export interface Fonts {
  /** The TrueType files that documents embed. */
  load(): Promise<{ regular: Bytes; bold: Bytes; heading: Bytes }>;
}
