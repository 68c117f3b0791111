import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './themes';

export type ThemePreference = 'system' | 'light' | 'dark';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemColorScheme = useColorScheme();
  const colorScheme = preference === 'system' ? systemColorScheme : preference;

  return (
    <ThemeContext value={colorScheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
