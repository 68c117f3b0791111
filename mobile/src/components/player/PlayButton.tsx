import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AudioSource } from '../../api/audioSources';
import { usePlayback, usePlaybackState, usePlaybackToggle } from '../../hooks/usePlayback';
import { MIN_TOUCH_TARGET } from '../../theme';
import { getPlaybackErrorMessage } from '../../utils/playbackErrorMessage';
import { IconButton, ProgressRing, showToast } from '../ui';

const APPEARANCES = {
  tinted: { size: MIN_TOUCH_TARGET, ringColor: 'primary', trackColor: 'primaryTint' },
  onGradient: { size: 52, ringColor: 'gradientPrimary', trackColor: 'onGradient' },
} as const;

interface PlayButtonProps {
  source: Required<AudioSource>;
  /** Names the sound to screen readers. */
  title: string;
  variant?: keyof typeof APPEARANCES;
  disabled?: boolean;
}

/** Plays a short sound in place, with its progress as a ring. */
export function PlayButton({ source, title, variant = 'tinted', disabled }: PlayButtonProps) {
  const { t } = useTranslation('detail', { keyPrefix: 'player' });
  const playback = usePlayback(source);
  const { isLoading, isPlaying, error, togglePlayback } = usePlaybackToggle(playback);
  const positionMs = usePlaybackState(playback, (state) => state.positionMs);
  const { size, ringColor, trackColor } = APPEARANCES[variant];

  useEffect(() => {
    if (error) {
      showToast(getPlaybackErrorMessage(error), 'error');
    }
  }, [error]);

  return (
    <View style={styles.container}>
      <IconButton
        icon={isPlaying ? 'stop' : 'play'}
        label={t(isPlaying ? 'stopTitle' : 'playTitle', { title })}
        variant={variant}
        size={size}
        loading={isLoading}
        disabled={disabled}
        onPress={togglePlayback}
      />
      {isPlaying && (
        <View aria-hidden style={styles.ring}>
          <ProgressRing
            label={t('position')}
            progress={Math.min(1, positionMs / source.durationMs)}
            size={MIN_TOUCH_TARGET}
            strokeWidth={3}
            color={ringColor}
            trackColor={trackColor}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', pointerEvents: 'none' },
});
