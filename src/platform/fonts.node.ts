import { readFile } from 'node:fs/promises';
import type { Fonts } from '@/services/fonts';
import type { Bytes } from '@/services/ports';

const read = async (path: string): Promise<Bytes> =>
  new Uint8Array(await readFile(`node_modules/@expo-google-fonts/${path}.ttf`));

export const fonts: Fonts = {
  load: async () => ({
    regular: await read('barlow/400Regular/Barlow_400Regular'),
    bold: await read('barlow/600SemiBold/Barlow_600SemiBold'),
    heading: await read('barlow-semi-condensed/600SemiBold/BarlowSemiCondensed_600SemiBold'),
  }),
};
