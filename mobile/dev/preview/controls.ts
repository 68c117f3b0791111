import type { FakeServices } from '../fakes';
import type { FakeSettings } from '../fakes/settings';

/** The localStorage key of the `FakeSettings` that the preview applies when it loads. */
export const FAKE_SETTINGS_KEY = 'dev.fakeSettings';

/** What the dev panel and Playwright use to script the app's window. */
export interface PreviewControls {
  /** The three audio services are real in the preview, so their fakes are left out. */
  fakes: Omit<FakeServices, 'audioCache' | 'audioPlayer' | 'audioRecorder'>;
  /** Applies `changes` now and after every reload. */
  configure(changes: FakeSettings): void;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}

export function loadFakeSettings(): FakeSettings {
  return JSON.parse(localStorage.getItem(FAKE_SETTINGS_KEY) ?? '{}');
}

export function saveFakeSettings(changes: FakeSettings): void {
  const settings = loadFakeSettings();
  const permissions = { ...settings.permissions, ...changes.permissions };
  localStorage.setItem(FAKE_SETTINGS_KEY, JSON.stringify({ ...settings, ...changes, permissions }));
}
