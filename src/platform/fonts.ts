import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import type { Fonts } from '@/services/fonts';
import { readAsset } from './readAsset';

export const fonts: Fonts = {
  load: async () => ({
    regular: await readAsset(Barlow_400Regular),
    bold: await readAsset(Barlow_600SemiBold),
    heading: await readAsset(BarlowSemiCondensed_600SemiBold),
  }),
};
