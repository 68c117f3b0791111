import type { OfflineCache, Services } from '../../src/services/types';
import { createFakeAddressBook } from './addressBook';
import { createFakeAudioPlayer } from './audioPlayer';
import { createFakeAudioRecorder } from './audioRecorder';
import { createFakeBilling } from './billing';
import { createFakeConnectivity } from './connectivity';
import { createFakeCrashReporter } from './crashReporter';
import { createFakePermissions } from './permissions';
import { createFakePush } from './push';
import { createFakeAudioCache, createFakeOfflineCache, createFakeTokenStorage } from './storage';
import {
  createFakeClipboard,
  createFakeDevice,
  createFakeHaptics,
  createFakeLinks,
  createFakeSharing,
} from './system';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** `storage` holds everything that survives a restart: cache, token and entitlement. */
export function createFakeServices(storage: OfflineCache = createFakeOfflineCache()) {
  const permissions = createFakePermissions();
  return {
    apiUrl: 'https://api.rispondo.test',
    addressBook: createFakeAddressBook(permissions),
    audioCache: createFakeAudioCache(),
    audioPlayer: createFakeAudioPlayer(),
    audioRecorder: createFakeAudioRecorder(),
    billing: createFakeBilling(storage),
    clipboard: createFakeClipboard(),
    connectivity: createFakeConnectivity(),
    crashReporter: createFakeCrashReporter(),
    device: createFakeDevice(),
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    offlineCache: storage,
    permissions,
    push: createFakePush(),
    sharing: createFakeSharing(),
    tokenStorage: createFakeTokenStorage(storage),
  } satisfies Services;
}
