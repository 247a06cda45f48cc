import { jpegUri } from '@/domain/jpegUri';
import type { Context } from '../context';
import { defineSetting, type Setting } from '../settings';
import { getMedia } from './media';
import { readMedia } from './mediaFiles';

const BLANK_SHEET = { width: 1200, height: 1600 };

export interface Stroke {
  path: string;
  colour: string;
}

export interface Sketch {
  width: number;
  height: number;
  /** The photo underneath. An SVG is captured with only what it holds, so this is the picture itself. */
  ground: string | null;
  strokes: Stroke[];
}

/** The strokes of a sketch that is not saved as a picture yet. */
export function sketchDraft(
  projectId: string,
  over: string | null,
): Setting<{ strokes: Stroke[] }> {
  return defineSetting<{ strokes: Stroke[] }>(`draft:sketch:${over ?? projectId}`, { strokes: [] });
}

export async function getSketch(
  ctx: Context,
  projectId: string,
  over: string | null,
): Promise<Sketch> {
  const { width, height } = over ? await getMedia(ctx, over) : BLANK_SHEET;
  const { strokes } = await sketchDraft(projectId, over).get(ctx);
  return { width, height, strokes, ground: over && jpegUri(await readMedia(ctx, over, 'full')) };
}
