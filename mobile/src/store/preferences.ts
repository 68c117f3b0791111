import { create } from 'zustand';

import type { ThemePreference } from '../theme';

/** Preferences of the device. They survive sign-out; those of the account are part of `Me`. */
export const usePreferencesStore = create<{ themePreference: ThemePreference }>(() => ({
  themePreference: 'system',
}));

export function setThemePreference(themePreference: ThemePreference): void {
  usePreferencesStore.setState({ themePreference });
}
