import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_GREETING_DURATION_MS, type GreetingKind } from '../../api/greetings';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../services/context';
import type { RecorderState } from '../../store/recorder';
import { FieldError, Text } from '../ui';
import { RecorderButton } from './RecorderButton';
import { RecorderLayout } from './RecorderLayout';

const VISIBLE_LEVEL_COUNT = 45;
const COUNTDOWN_SECONDS = 10;

interface RecordingCaptureProps {
  kind: GreetingKind;
  recorder: RecorderState;
}

/** Fills the waveform from the left, and then scrolls it. */
function getLiveWaveform(levels: number[]) {
  const recentLevels = levels.slice(-VISIBLE_LEVEL_COUNT);
  return {
    levels: Array.from({ length: VISIBLE_LEVEL_COUNT }, (_, index) => recentLevels[index] ?? 0),
    progress: recentLevels.length / VISIBLE_LEVEL_COUNT,
  };
}

export function RecordingCapture({ kind, recorder }: RecordingCaptureProps) {
  const { t } = useTranslation('greetings', { keyPrefix: 'recorder' });
  const { haptics } = useServices();
  const microphone = usePermission('microphone');
  const [isPromptRefused, setIsPromptRefused] = useState(false);
  const isRecording = recorder.status === 'recording' || recorder.status === 'stopping';
  const remainingSeconds = Math.max(
    0,
    Math.ceil((MAX_GREETING_DURATION_MS - recorder.durationMs) / 1000),
  );
  const failure = isPromptRefused ? 'promptRefused' : recorder.failure;
  const startHint = kind === 'foreign' ? 'startHintEnglish' : 'startHint';

  async function startRecording() {
    const isGranted = (await microphone.request()) === 'granted';
    setIsPromptRefused(!isGranted);
    if (isGranted) {
      haptics.trigger('selection');
      await recorder.start();
    }
  }

  return (
    <RecorderLayout
      badge={
        isRecording
          ? { label: t('recording'), icon: 'record', tone: 'danger' }
          : { label: t('ready'), icon: 'microphone-outline' }
      }
      timeMs={recorder.durationMs}
      caption={
        remainingSeconds <= COUNTDOWN_SECONDS
          ? t('remaining', { count: remainingSeconds })
          : t('limit')
      }
      waveform={getLiveWaveform(recorder.levels)}
      control={
        <RecorderButton
          variant="danger"
          icon={isRecording ? 'stop' : 'microphone'}
          label={t(isRecording ? 'stop' : 'start')}
          loading={recorder.status === 'starting' || recorder.status === 'stopping'}
          onPress={isRecording ? recorder.stop : startRecording}
        />
      }
      footer={
        failure ? (
          <FieldError message={t(`failures.${failure}`)} align="center" />
        ) : (
          <Text variant="bodySmall" color="textSecondary" align="center">
            {t(isRecording ? 'stopHint' : startHint)}
          </Text>
        )
      }
    />
  );
}
