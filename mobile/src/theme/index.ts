export { tones, type ColorName, type Tone } from './colors';
export { createThemedStyles } from './createThemedStyles';
export { ThemeProvider, useTheme, type ThemePreference } from './ThemeProvider';
export {
  fontWeights,
  gradientStops,
  MIN_TOUCH_TARGET,
  PRESSED_OPACITY,
  type FontWeight,
  type TextVariant,
} from './tokens';
