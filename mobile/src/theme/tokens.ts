import { Platform, type TextStyle } from 'react-native';

export const MIN_TOUCH_TARGET = 44;
export const PRESSED_OPACITY = 0.65;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  rowInset: 14,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radii = { control: 14, card: 20, sheet: 24, tabBar: 32, pill: 999 } as const;

export const fontWeights = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

export const typography = {
  display: { fontSize: 48, lineHeight: 56, fontWeight: '800', letterSpacing: -1 },
  hero: { fontSize: 36, lineHeight: 42, fontWeight: '800', letterSpacing: -0.8 },
  title: { fontSize: 28, lineHeight: 36, fontWeight: '800', letterSpacing: -0.6 },
  heading: { fontSize: 22, lineHeight: 30, fontWeight: '700', letterSpacing: -0.2 },
  subheading: { fontSize: 18, lineHeight: 26, fontWeight: '600' },
  transcript: { fontSize: 18, lineHeight: 28, fontWeight: '400' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodySmall: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  code: {
    fontSize: 16,
    lineHeight: 22,
    fontWeight: '700',
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
} as const satisfies Record<string, TextStyle>;

export const brandColor = '#7C3AED';

export const gradientStops = [
  { offset: 0, color: '#5B21B6' },
  { offset: 0.55, color: brandColor },
  { offset: 1, color: '#B428C8' },
] as const;

export type TextVariant = keyof typeof typography;
export type FontWeight = keyof typeof fontWeights;
