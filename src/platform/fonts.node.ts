import { readFile } from 'node:fs/promises';
import type { Fonts } from '@/services/fonts';

const files = {
  regular: 'barlow/400Regular/Barlow_400Regular',
  bold: 'barlow/600SemiBold/Barlow_600SemiBold',
  heading: 'barlow-semi-condensed/600SemiBold/BarlowSemiCondensed_600SemiBold',
  fallback: 'noto-sans/400Regular/NotoSans_400Regular',
  emoji: 'noto-emoji/400Regular/NotoEmoji_400Regular',
};

export const fonts: Fonts = {
  load: async (name) =>
    new Uint8Array(await readFile(`node_modules/@expo-google-fonts/${files[name]}.ttf`)),
};
