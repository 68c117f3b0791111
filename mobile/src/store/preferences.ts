import { create } from 'zustand';

import type { ThemePreference } from '../theme';

interface PreferencesState {
  themePreference: ThemePreference;
  /** Android reports a denied permission as `requestable` after each cold start. */
  hasAnsweredContactsOffer: boolean;
}

/** Preferences of the device. They survive sign-out; those of the account are part of `Me`. */
export const usePreferencesStore = create<PreferencesState>(() => ({
  themePreference: 'system',
  hasAnsweredContactsOffer: false,
}));

export function setThemePreference(themePreference: ThemePreference): void {
  usePreferencesStore.setState({ themePreference });
}

export function markContactsOfferAnswered(): void {
  usePreferencesStore.setState({ hasAnsweredContactsOffer: true });
}
