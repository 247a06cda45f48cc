import type { ContentText } from 'pdfmake/interfaces';
import { getFace } from './faces';

export const MAIN_FONTS = ['regular', 'bold', 'heading'] as const;
/** Tried in this order for an unusual character. */
const SPARE_FONTS = ['regular', 'fallback', 'emoji'] as const;
export type FontName = (typeof MAIN_FONTS)[number] | (typeof SPARE_FONTS)[number];
export type LoadFont = (name: FontName) => Promise<Uint8Array>;

/** Anything beyond what every main font has. */
const UNUSUAL = /([^\n -~\u00a0-\u00ac\u00ae-\u00ffŒœ€‘’“”–—…•])/u;
const INVISIBLE = /[\p{Cc}\p{Cf}\ufe00-\ufe0f]/u;

function unusualTexts(node: unknown): { text: string | unknown[] }[] {
  if (typeof node !== 'object' || node === null) return [];
  if ('text' in node && typeof node.text === 'string')
    return UNUSUAL.test(node.text) ? [node as { text: string }] : [];
  return Object.values(node).flatMap(unusualTexts);
}

/**
 * Gives each unusual character of a layout's `text` nodes a font that has it, since one missing glyph
 * fails PDF/A. One that no font has prints as "?". Returns the spare fonts that the layout needs.
 */
export async function coverCharacters(layout: unknown, load: LoadFont): Promise<FontName[]> {
  const nodes = unusualTexts(layout);
  if (nodes.length === 0) return [];

  const faces = await Promise.all(
    SPARE_FONTS.map(async (name) => ({
      name,
      face: await getFace(name, load),
    })),
  );
  function cover(piece: string): ContentText {
    if (!UNUSUAL.test(piece)) return { text: piece };
    if (/\s/.test(piece)) return { text: piece === '\u202f' ? '\u00a0' : ' ' };
    if (INVISIBLE.test(piece)) return { text: '' };
    const font = faces.find(({ face }) =>
      face.hasGlyphForCodePoint(piece.codePointAt(0) ?? 0),
    )?.name;
    return font ? { text: piece, font } : { text: '?' };
  }
  for (const node of nodes) {
    const pieces = String(node.text).normalize('NFC').replace(/\r\n?/g, '\n').split(UNUSUAL);
    node.text = pieces.map(cover).filter(({ text }) => text !== '');
  }
  return [...SPARE_FONTS];
}
