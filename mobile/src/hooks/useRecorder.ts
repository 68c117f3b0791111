import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { MAX_GREETING_DURATION_MS } from '../api/greetings';
import { useServices } from '../services/context';
import { createRecorderStore, type RecorderState } from '../store/recorder';
import { useStopWhenInactive } from './useStopWhenInactive';

export function useRecorder(): RecorderState {
  const navigation = useNavigation();
  const { audioRecorder } = useServices();
  const [store] = useState(() => createRecorderStore(audioRecorder, MAX_GREETING_DURATION_MS));
  const recorder = useStore(store);

  useStopWhenInactive(recorder.stop);
  // The microphone must not stay open behind the discard confirmation.
  useEffect(
    () => navigation.addListener('beforeRemove', recorder.stop),
    [navigation, recorder.stop],
  );

  return recorder;
}
