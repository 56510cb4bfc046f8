import type { TextStyle } from 'react-native';

const light = {
  screen: '#F2F2F7',
  card: '#FFFFFF',
  text: '#111827',
  quiet: '#636B78',
  hairline: '#E5E7EB',
  primary: '#0069B4',
  onPrimary: '#FFFFFF',
  inversePrimary: '#7DB6FB',
  tint: '#D9E7F3',
  onTint: '#005FA3',
  leftOnly: '#047857',
  leftOnlyMark: '#10B981',
  rightOnly: '#B45309',
  rightOnlyMark: '#F59E0B',
  differ: '#C81E1E',
  differMark: '#EF4444',
  error: '#6D28D9',
  destructive: '#DC2626',
  star: '#F59E0B',
  switchOff: '#8E949E',
  white: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.45)'
};

type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  ...light,
  screen: '#000000',
  card: '#1C1C1E',
  text: '#F9FAFB',
  quiet: '#9CA3AF',
  hairline: '#3A3A3C',
  primary: '#60A5FA',
  onPrimary: '#06213F',
  inversePrimary: '#0069B4',
  tint: '#263243',
  onTint: '#7DB6FB',
  leftOnly: '#34D399',
  rightOnly: '#FBA94C',
  differ: '#F87171',
  error: '#C4B5FD',
  switchOff: '#6B6B70',
  scrim: 'rgba(0, 0, 0, 0.7)'
};

export const palettes = { light, dark };

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, gutter: 20 };

export const radius = { control: 10, card: 20, sheet: 28, pill: 999 };

export const size = {
  target: 48,
  row: 56,
  button: 52,
  pill: 38,
  round: 40,
  disc: 66,
  bar: 8,
  dot: 10,
  icon: 22,
  mediumIcon: 20,
  smallIcon: 18,
  heroIcon: 36,
  largeIcon: 48,
  dialog: 400,
  column: 640
};

/** How far large text may enlarge what is large already, and what must stay on one line. */
export const growth = { heading: 1.5, control: 1.3 };

export const font = {
  medium: 'Montserrat_500Medium',
  semibold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
  mono: 'JetBrainsMono_400Regular'
} as const;

const face = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight
});

export const typeScale = {
  display: face(font.bold, 34, 42),
  title: face(font.bold, 22, 28),
  headline: face(font.semibold, 20, 26),
  count: face(font.bold, 18, 24),
  value: face(font.semibold, 16, 21),
  body: face(font.medium, 15, 21),
  strong: face(font.semibold, 14, 19),
  prose: face(font.medium, 14, 21),
  control: face(font.semibold, 13, 18),
  caption: face(font.medium, 13, 19),
  label: face(font.medium, 12, 17),
  tag: face(font.semibold, 12, 17),
  tiny: face(font.medium, 11, 14),
  mono: face(font.mono, 13, 21)
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;
