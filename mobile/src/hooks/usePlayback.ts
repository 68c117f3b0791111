import { useState } from 'react';
import { useStore } from 'zustand';

import type { AudioSource } from '../api/audioSources';
import { useServices } from '../services/context';
import { createPlayback, type Playback, type PlaybackState } from '../store/playback';
import { useStopWhenInactive } from './useStopWhenInactive';

/**
 * Returns the controls for `source`, which stay the same until `source.key` changes. The caller
 * does not re-render during playback: components select what they show with `usePlaybackState`.
 */
export function usePlayback(source: AudioSource): Playback {
  const services = useServices();
  const createEntry = () => ({ key: source.key, playback: createPlayback(source, services) });
  const [{ key, playback }, setEntry] = useState(createEntry);
  if (key !== source.key) {
    setEntry(createEntry());
  }

  useStopWhenInactive(playback.stop);
  return playback;
}

export function usePlaybackState<Value>(
  playback: Playback,
  selectValue: (state: PlaybackState) => Value,
): Value {
  return useStore(playback.store, selectValue);
}

/** For a short sound with a single button, which plays it from the start or stops it. */
export function usePlaybackToggle(playback: Playback) {
  const status = usePlaybackState(playback, (state) => state.status);
  const error = usePlaybackState(playback, (state) => state.error);

  function togglePlayback() {
    if (status === 'stopped') {
      playback.seek(0);
      playback.play();
    } else {
      playback.stop();
    }
  }

  return {
    isLoading: status === 'loading',
    isPlaying: status === 'playing',
    error,
    togglePlayback,
  };
}
