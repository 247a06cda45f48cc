// The values of LOOK.md. No other file holds a colour, a font or a size step.
const light = {
  ground: '#E8EAEC',
  plate: '#FFFFFF',
  pressed: '#DDE1E4',
  band: '#1B2025',
  bandPressed: '#39424A',
  onBand: '#FFFFFF',
  onBandMuted: '#B9C1C9',
  ink: '#14181C',
  muted: '#4A535C',
  rule: '#C6CCD2',
  outline: '#6B747D',
  accent: '#FF6D1A',
  onAccent: '#14181C',
  accentInk: '#A83800',
  accentWash: '#FFEADD',
  good: '#13662F',
  goodWash: '#DFF2E4',
  warn: '#734C00',
  warnWash: '#FFF0C4',
  bad: '#AE2119',
  badWash: '#FCE5E3',
  info: '#1B4C85',
  infoWash: '#E0EBF8',
  scrim: 'rgba(10, 12, 14, 0.6)',
  paper: '#FFFFFF',
  onPaper: '#14181C',
};

export type Colours = typeof light;

const dark: Colours = {
  ...light,
  ground: '#121518',
  plate: '#1E2328',
  pressed: '#2F363D',
  band: '#07090A',
  ink: '#F1F3F5',
  muted: '#ADB6BF',
  rule: '#394149',
  outline: '#88929C',
  accent: '#FF7D33',
  accentInk: '#FFA16B',
  accentWash: '#3D2314',
  good: '#7FD99A',
  goodWash: '#15321F',
  warn: '#F5CB62',
  warnWash: '#392E0E',
  bad: '#FF9D94',
  badWash: '#421C19',
  info: '#9CC5F7',
  infoWash: '#172A42',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

export type Tone = 'neutral' | 'info' | 'good' | 'warn' | 'bad';

export function toneColours(colours: Colours, tone: Tone): { ink: string; wash: string } {
  return tone === 'neutral'
    ? { ink: colours.muted, wash: colours.ground }
    : { ink: colours[tone], wash: colours[`${tone}Wash`] };
}

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;

export const size = {
  target: 48,
  radius: 2,
  icon: 22,
  column: 760,
  rail: 104,
  listPane: 340,
} as const;

/** Window widths from which the sidebar shows, and a list stands beside its detail. */
export const WIDE_FROM = 740;
/** A tablet's shorter side, at least. */
export const TABLET_FROM = 600;

const regular = 'Barlow_400Regular';
const bold = 'Barlow_600SemiBold';
const heading = 'BarlowSemiCondensed_600SemiBold';

export const typeScale = {
  figure: { fontFamily: heading, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: heading, fontSize: 21, lineHeight: 26 },
  strong: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: heading, fontSize: 14, lineHeight: 18, letterSpacing: 0.2 },
  stamp: {
    fontFamily: heading,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

/** The sketch pad's inks, which end up in pictures and so follow no theme. */
export const pens = {
  black: '#14181C',
  red: '#E02418',
  blue: '#1560D4',
  green: '#12873A',
  white: '#FFFFFF',
};
