import NativeAudioSession from './specs/NativeAudioSession';

type Owner = 'player' | 'recorder';

export interface AudioSession {
  /** Runs `startAudio` in the active session, and releases the session if either step fails. */
  acquire(owner: Owner, onFocusLoss: () => void, startAudio: () => Promise<unknown>): Promise<void>;
  release(owner: Owner): void;
}

/** Tracks the owners, because a recording can start before the player has finished stopping. */
export function createAudioSession(): AudioSession {
  const listenersByOwner = new Map<Owner, () => void>();

  NativeAudioSession.onFocusLoss(() => listenersByOwner.forEach((listener) => listener()));

  function release(owner: Owner): void {
    const wasOwner = listenersByOwner.delete(owner);
    if (wasOwner && listenersByOwner.size === 0) {
      NativeAudioSession.deactivateSession();
    }
  }

  return {
    async acquire(owner, onFocusLoss, startAudio) {
      listenersByOwner.set(owner, onFocusLoss);
      try {
        await NativeAudioSession.activateSession();
        await startAudio();
      } catch (error) {
        release(owner);
        throw error;
      }
    },
    release,
  };
}
