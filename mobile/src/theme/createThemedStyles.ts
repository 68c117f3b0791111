import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';
import { darkTheme, lightTheme, type Theme } from './themes';

/** Builds one style sheet per theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(lightTheme)),
    dark: StyleSheet.create(buildStyles(darkTheme)),
  };

  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
