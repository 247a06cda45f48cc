import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { NotoEmoji_400Regular } from '@expo-google-fonts/noto-emoji/400Regular';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import type { Fonts } from '@/services/fonts';
import { readAsset } from './readAsset';

const assets = {
  regular: Barlow_400Regular,
  bold: Barlow_600SemiBold,
  heading: BarlowSemiCondensed_600SemiBold,
  fallback: NotoSans_400Regular,
  emoji: NotoEmoji_400Regular,
};

export const fonts: Fonts = { load: (name) => readAsset(assets[name]) };
