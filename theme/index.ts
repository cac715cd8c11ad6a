import { palette } from '@waypost/domain/palette';

export const colors = {
  ...palette,
  onAccent: '#FFFFFF',
  figures: '#10264A',
  bubble: '#D3E3FD',
  night: '#0B0F17',
  nightCard: '#242D3D',
  mutedOnNight: '#C3CDDE',
  scrim: '#0B0F17A6',
} as const;
export type ColorName = keyof typeof colors;

/** A text colour with the tinted surface that it sits on. */
function toneOf(ink: ColorName, tint: ColorName) {
  return { ink, surface: { backgroundColor: colors[tint], borderColor: `${colors[ink]}33` } };
}

export const tones = {
  plain: toneOf('mutedInk', 'page'),
  filled: toneOf('onAccent', 'accent'),
  accent: toneOf('accent', 'accentTint'),
  good: toneOf('good', 'goodTint'),
  caution: toneOf('caution', 'cautionTint'),
  bad: toneOf('bad', 'badTint'),
};
export type Tone = keyof typeof tones;

export const markColors = {
  red: '#FF2D20',
  yellow: '#FFD60A',
  blue: '#2F9BFF',
  white: '#FFFFFF',
} as const;

export const space = { hair: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const radius = { control: 12, card: 16, round: 999 } as const;

export const sizes = {
  target: 48,
  button: 52,
  smallIcon: 16,
  icon: 22,
  largeIcon: 34,
  badge: 20,
  emblem: 72,
  thumbnail: 92,
  segment: 140,
  dialog: 420,
  /** On a tablet, content keeps to this width. */
  column: 680,
} as const;

export const cardSurface = {
  backgroundColor: colors.card,
  borderRadius: radius.card,
  boxShadow: '0 1px 4px #141B2B14',
} as const;

export const column = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' } as const;

export const fonts = {
  regular: 'Atkinson-Regular',
  medium: 'Atkinson-SemiBold',
  bold: 'Atkinson-Bold',
} as const;

export const textStyles = {
  figure: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 25 },
  strong: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  note: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  tag: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 17 },
  tab: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 15 },
} as const;
