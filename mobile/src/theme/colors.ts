const gradientColors = {
  onGradient: '#FFFFFF',
  gradientTint: 'rgba(255, 255, 255, 0.22)',
  gradientPrimary: '#6D28D9',
  gradientSuccess: '#6EE7B7',
  gradientWarning: '#FCD34D',
};

export const lightColors = {
  ...gradientColors,
  background: '#F6F2FF',
  surface: '#FFFFFF',
  surfaceOutline: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  border: '#DED4F4',
  divider: '#EDE6FD',
  primary: '#6D28D9',
  primaryTint: '#EDE6FD',
  onPrimary: '#FFFFFF',
  text: '#17122B',
  textSecondary: '#5D5776',
  success: '#066B41',
  successTint: '#D9F7E7',
  warning: '#8F4108',
  warningTint: '#FEF0C7',
  danger: '#B42318',
  dangerTint: '#FEE4E2',
  info: '#075985',
  infoTint: '#E0F2FE',
  backdrop: 'rgba(23, 18, 43, 0.5)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...gradientColors,
  background: '#131118',
  surface: '#1E1B28',
  surfaceOutline: '#282436',
  raisedSurface: '#443A69',
  border: '#3B3550',
  divider: '#2E2745',
  primary: '#B9A0FF',
  primaryTint: '#2E2745',
  onPrimary: '#1B0F3D',
  text: '#F1EEFA',
  textSecondary: '#ABA5C1',
  success: '#6EE7B7',
  successTint: '#10352A',
  warning: '#FCD34D',
  warningTint: '#3A2E0E',
  danger: '#FDA29B',
  dangerTint: '#461C1D',
  info: '#7DD3FC',
  infoTint: '#102F43',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** Foreground and background pairs of tinted components, such as badges and icon tiles. */
export const tones = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  neutral: { foreground: 'textSecondary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
