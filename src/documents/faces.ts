// Parsing a font and shaping words are most of a PDF's cost, so both are done once and kept.
import * as fontkit from '@cantoo/fontkit';
import type { FontName, LoadFont } from './fonts';

const MAX_WORDS = 20_000;

interface Run {
  glyphs: unknown[];
  positions: { xAdvance: number }[];
}

/** The part of a fontkit font that this module and its callers use. */
export interface Face {
  characterSet: number[];
  glyphForCodePoint(code: number): unknown;
  hasGlyphForCodePoint(code: number): boolean;
  layout(text: string, features?: unknown): Run & { advanceWidth: number };
}

function open(bytes: Uint8Array): Face {
  const face = fontkit.create(bytes) as unknown as Face;
  // A glyph keeps the character that it was first asked for by. One first met as part of "é" would have
  // none, and would then be missing from the text of every later PDF.
  for (const code of face.characterSet) face.glyphForCodePoint(code);

  const shape = face.layout.bind(face);
  const runs = new Map<string, Run>();
  face.layout = (text, features) => {
    if (features) return shape(text, features);
    if (runs.size > MAX_WORDS) runs.clear();
    const run = runs.get(text) ?? shape(text);
    runs.set(text, run);
    // pdfkit scales the positions in place, and then reads their sum.
    const positions = run.positions.map((position) => ({ ...position }));
    let width: number | undefined;
    return {
      glyphs: run.glyphs,
      positions,
      get advanceWidth() {
        return (width ??= positions.reduce((total, { xAdvance }) => total + xAdvance, 0));
      },
    };
  };
  return face;
}

export const faces = new Map<string, Face>();

export async function getFace(name: FontName, load: LoadFont): Promise<Face> {
  const face = faces.get(name) ?? open(await load(name));
  faces.set(name, face);
  return face;
}
