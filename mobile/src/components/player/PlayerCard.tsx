import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { MessageDetail } from '../../api/messages';
import { usePlaybackState } from '../../hooks/usePlayback';
import { useIsOnline } from '../../store/connection';
import type { Playback } from '../../store/playback';
import { createThemedStyles } from '../../theme';
import { getPlaybackErrorMessage } from '../../utils/playbackErrorMessage';
import { Card, ErrorBanner } from '../ui';
import { PlayerControls } from './PlayerControls';
import { SeekBar } from './SeekBar';

interface PlayerCardProps {
  message: MessageDetail;
  playback: Playback;
}

export function PlayerCard({ message, playback }: PlayerCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const error = usePlaybackState(playback, (state) => state.error);

  // An opened message then plays at once, and offline. A reconnection repeats a failed download.
  useEffect(() => playback.preload(), [playback, isOnline]);

  return (
    <Card style={styles.card}>
      <SeekBar playback={playback} levels={message.waveform} durationSeconds={message.duration_s} />
      {error ? (
        <ErrorBanner
          message={getPlaybackErrorMessage(error)}
          action={{ label: t('retry'), onPress: playback.play }}
        />
      ) : (
        <PlayerControls playback={playback} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
}));
