import { useTranslation } from 'react-i18next';

import { createFileSource } from '../../api/audioSources';
import { usePlayback, usePlaybackState, usePlaybackToggle } from '../../hooks/usePlayback';
import type { RecorderState } from '../../store/recorder';
import { getPlaybackErrorMessage } from '../../utils/playbackErrorMessage';
import { Button, FieldError } from '../ui';
import { RecorderButton } from './RecorderButton';
import { RecorderLayout } from './RecorderLayout';

interface RecordingReviewProps {
  uri: string;
  recorder: RecorderState;
}

export function RecordingReview({ uri, recorder }: RecordingReviewProps) {
  const { t } = useTranslation('greetings', { keyPrefix: 'review' });
  const playback = usePlayback(createFileSource(uri));
  const { isPlaying, error, togglePlayback } = usePlaybackToggle(playback);
  const positionMs = usePlaybackState(playback, (state) => state.positionMs);
  const timeMs = isPlaying ? positionMs : recorder.durationMs;

  return (
    <RecorderLayout
      badge={{ label: t('done'), icon: 'check', tone: 'success' }}
      timeMs={timeMs}
      caption={t('caption')}
      waveform={{ levels: recorder.levels, progress: timeMs / recorder.durationMs }}
      control={
        <RecorderButton
          variant="primary"
          icon={isPlaying ? 'stop' : 'play'}
          label={t(isPlaying ? 'stop' : 'play')}
          onPress={togglePlayback}
        />
      }
      footer={
        <>
          {error && <FieldError message={getPlaybackErrorMessage(error)} align="center" />}
          <Button
            icon="restore"
            label={t('recordAgain')}
            variant="plain"
            size="small"
            onPress={recorder.start}
          />
        </>
      }
    />
  );
}
