import { z } from 'zod';
import type { IsoInstant } from './dates';
import { requiredText } from './fields';

export const signerSchema = z.object({ name: requiredText() });

/** A finger drawing as filled SVG outlines, so that it stays sharp and light in a PDF. */
export interface Drawing {
  width: number;
  height: number;
  /** The `d` attribute of each stroke. */
  paths: string[];
}

export interface Signature {
  name: string;
  drawing: Drawing;
  signedAt: IsoInstant;
  /** The device's zone at that moment, as "Europe/Paris". */
  timeZone: string;
}
