import type { Services } from '../types';
import { addressBook } from './addressBook';
import { createAudioCache } from './audioCache';
import { createAudioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';
import { createAudioSession } from './audioSession';
import { tokenStorage } from './keychain';
import { createPermissions } from './permissions';
import { sharing } from './sharing';
import { clipboard, createConnectivity, device, haptics, links } from './system';

/** The services that depend on a server, a store account or a Firebase project. */
export type RemoteServices = Pick<Services, 'apiUrl' | 'billing' | 'crashReporter' | 'push'>;

export function createDeviceServices(): Omit<Services, keyof RemoteServices | 'offlineCache'> {
  const audioSession = createAudioSession();
  return {
    addressBook,
    audioCache: createAudioCache(),
    audioPlayer: createAudioPlayer(audioSession),
    audioRecorder: createAudioRecorder(audioSession),
    clipboard,
    connectivity: createConnectivity(),
    device,
    haptics,
    links,
    permissions: createPermissions(),
    sharing,
    tokenStorage,
  };
}
