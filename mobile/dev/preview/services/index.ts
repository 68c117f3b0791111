import type { Links, Services } from '../../../src/services/types';
import { createFakeServices } from '../../fakes';
import { applyFakeSettings } from '../../fakes/settings';
import { loadFakeSettings, saveFakeSettings } from '../controls';
import { createBrowserAudioCache } from './audioCache';
import { createBrowserAudioPlayer } from './audioPlayer';
import { createBrowserAudioRecorder } from './audioRecorder';

/** Opens the pages of our server in a new tab. Other URLs are only recorded by `fakeLinks`. */
function createBrowserLinks(fakeLinks: Links): Links {
  return {
    async openUrl(url) {
      await fakeLinks.openUrl(url);
      if (url.startsWith(window.location.origin)) {
        window.open(url, '_blank', 'noopener');
      }
    },
  };
}

/** On a phone, a permission changes in the system settings, while the app is in the background. */
function simulateReturnToForeground(): void {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Creates the browser's services and exposes their controls as `window.preview`. */
export function createPreviewServices(): Services {
  const fakes = createFakeServices(localStorage);
  applyFakeSettings(fakes, loadFakeSettings());

  window.preview = {
    fakes,
    configure(changes) {
      saveFakeSettings(changes);
      applyFakeSettings(fakes, changes);
      if (changes.permissions) {
        simulateReturnToForeground();
      }
    },
  };

  return {
    ...fakes,
    apiUrl: window.location.origin,
    audioCache: createBrowserAudioCache(),
    audioPlayer: createBrowserAudioPlayer(),
    audioRecorder: createBrowserAudioRecorder(),
    links: createBrowserLinks(fakes.links),
  };
}
