import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlaybackState } from '../../hooks/usePlayback';
import type { Playback } from '../../store/playback';
import { createThemedStyles, MIN_TOUCH_TARGET } from '../../theme';
import { COMPACT_MAX_FONT_SCALE, IconButton, Text, Touchable, useIsShortScreen } from '../ui';
import { SKIP_INTERVAL_MS } from './SeekBar';

const NORMAL_SPEED = 1;
const FAST_SPEED = 1.5;

export function PlayerControls({ playback }: { playback: Playback }) {
  const { t } = useTranslation('detail', { keyPrefix: 'player' });
  const styles = useStyles();
  const status = usePlaybackState(playback, (state) => state.status);
  const speed = usePlaybackState(playback, (state) => state.speed);
  const isCompact = useIsShortScreen();
  const skipIconSize = isCompact ? 26 : 30;
  const isPlaying = status === 'playing';

  function seekBy(offsetMs: number) {
    playback.seek(playback.store.getState().positionMs + offsetMs);
  }

  return (
    <View style={styles.controls}>
      <Touchable
        role="button"
        aria-label={t('speedLabel', { speed })}
        onPress={() => playback.setSpeed(speed === NORMAL_SPEED ? FAST_SPEED : NORMAL_SPEED)}
        style={styles.side}
      >
        <View style={styles.speed}>
          <Text
            variant="bodySmall"
            weight="semibold"
            color="primary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {t('speed', { speed })}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="rewind-5"
        iconSize={skipIconSize}
        label={t('rewind')}
        onPress={() => seekBy(-SKIP_INTERVAL_MS)}
      />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'pause' : 'play')}
        variant="primary"
        size={isCompact ? 52 : 64}
        loading={status === 'loading'}
        onPress={isPlaying ? playback.pause : playback.play}
      />
      <IconButton
        icon="fast-forward-5"
        iconSize={skipIconSize}
        label={t('forward')}
        onPress={() => seekBy(SKIP_INTERVAL_MS)}
      />
      <View style={styles.side} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // Both ends have this width, which centres the play button.
  side: { width: 48, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  speed: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
}));
