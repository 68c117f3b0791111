import { darkColors, lightColors, type Colors } from './colors';
import { radii, spacing, typography } from './tokens';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string; headerFade: string; footerFade: string };
  spacing: typeof spacing;
  radii: typeof radii;
  typography: typeof typography;
}

/** Shadows in the background colour fade out the content that scrolls under a pinned view. */
function createFadeShadows({ background }: Colors) {
  return { headerFade: `0 0 6px 6px ${background}`, footerFade: `0 0 10px 10px ${background}` };
}

export const lightTheme: Theme = {
  colorScheme: 'light',
  colors: lightColors,
  shadows: {
    card: '0 3px 12px rgba(109, 40, 217, 0.07)',
    floating: '0 8px 24px rgba(60, 20, 130, 0.2)',
    ...createFadeShadows(lightColors),
  },
  spacing,
  radii,
  typography,
};

export const darkTheme: Theme = {
  ...lightTheme,
  colorScheme: 'dark',
  colors: darkColors,
  shadows: {
    card: '0 3px 12px rgba(0, 0, 0, 0.12)',
    floating: '0 8px 24px rgba(0, 0, 0, 0.5)',
    ...createFadeShadows(darkColors),
  },
};
