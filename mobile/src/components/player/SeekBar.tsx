import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { usePlaybackState } from '../../hooks/usePlayback';
import type { Playback } from '../../store/playback';
import { createThemedStyles, MIN_TOUCH_TARGET } from '../../theme';
import { formatDuration } from '../../utils/date';
import { Text, useIsShortScreen, Waveform } from '../ui';

export const SKIP_INTERVAL_MS = 5000;

interface SeekBarProps {
  playback: Playback;
  levels: readonly number[];
  durationSeconds: number;
}

/** The waveform shows the position, and an invisible slider above it takes the touches. */
export function SeekBar({ playback, levels, durationSeconds }: SeekBarProps) {
  const { t } = useTranslation('detail', { keyPrefix: 'player' });
  const styles = useStyles();
  const waveformHeight = useIsShortScreen() ? MIN_TOUCH_TARGET : 52;
  const positionMs = usePlaybackState(playback, (state) => state.positionMs);
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const positionSeconds = (dragPositionMs ?? positionMs) / 1000;
  const elapsedSeconds = Math.floor(positionSeconds);

  function handleSlidingComplete(newPositionMs: number) {
    playback.seek(newPositionMs);
    setDragPositionMs(null);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    playback.seek(positionMs + direction * SKIP_INTERVAL_MS);
  }

  return (
    // A screen reader adjusts this view, because the native slider would report no sliding end.
    <View
      accessible
      // iOS derives no adjustable trait from `role="slider"`.
      accessibilityRole="adjustable"
      aria-label={t('position')}
      aria-valuemin={0}
      aria-valuemax={durationSeconds}
      aria-valuenow={elapsedSeconds}
      aria-valuetext={t('positionValue', { count: elapsedSeconds, durationSeconds })}
      accessibilityActions={[
        { name: 'increment', label: t('forward') },
        { name: 'decrement', label: t('rewind') },
      ]}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden>
        <Waveform
          levels={levels}
          progress={positionSeconds / durationSeconds}
          height={waveformHeight}
        />
        <View style={styles.overlay}>
          <Slider
            testID="seek-slider"
            tapToSeek
            value={positionMs}
            maximumValue={durationSeconds * 1000}
            minimumTrackTintColor="transparent"
            maximumTrackTintColor="transparent"
            thumbTintColor="transparent"
            onValueChange={setDragPositionMs}
            onSlidingComplete={handleSlidingComplete}
            style={styles.slider}
          />
        </View>
      </View>
      <View style={styles.times}>
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {formatDuration(elapsedSeconds)}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {t('remaining', { duration: formatDuration(durationSeconds - elapsedSeconds) })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'center', overflow: 'hidden' },
  // The native control ignores `height`, so it is stretched until it covers the waveform.
  slider: { transform: [{ scaleY: 3 }] },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
  time: { fontVariant: ['tabular-nums'] },
}));
