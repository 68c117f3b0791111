import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type HostInstance } from 'react-native';

import { useDialler } from '../../hooks/useDialler';
import { usePlaybackState } from '../../hooks/usePlayback';
import type { Playback, PlaybackState } from '../../store/playback';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { MAX_FONT_SCALE } from '../ui';
import { TranscriptWord, type Word, type WordPhase } from './TranscriptWord';

/** The distance between two words at the default text size. */
const SPACE_WIDTH = 6;

interface TimedTranscriptProps {
  words: Word[];
  playback: Playback;
  onCurrentWordChange: (wordElement: HostInstance) => void;
}

/** Returns `words.length` while the player is rewound, so that no word is dimmed for reading. */
function findCurrentIndex(words: Word[], { status, positionMs }: PlaybackState): number {
  if (positionMs === 0 && status !== 'playing') {
    return words.length;
  }
  return words.filter((word) => word.start_ms <= positionMs).length - 1;
}

function getPhase(index: number, currentIndex: number): WordPhase {
  if (index === currentIndex) {
    return 'current';
  }
  return index < currentIndex ? 'spoken' : 'upcoming';
}

/** Screen readers get one element, with an action for each spoken phone number. */
export function TimedTranscript({ words, playback, onCurrentWordChange }: TimedTranscriptProps) {
  const { t } = useTranslation('detail');
  const { dial } = useDialler();
  const currentIndex = usePlaybackState(playback, (state) => findCurrentIndex(words, state));
  const spokenNumbers = new Set(words.flatMap((word) => word.phone_number ?? []));
  const columnGap = SPACE_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  return (
    <View
      accessible
      role="group"
      aria-label={words.map((word) => word.text).join(' ')}
      accessibilityActions={[...spokenNumbers].map((number) => ({
        name: number,
        label: t('transcript.call', { number: formatPhoneNumber(number) }),
      }))}
      onAccessibilityAction={({ nativeEvent }) => dial(nativeEvent.actionName)}
      style={[styles.words, { columnGap }]}
    >
      {words.map((word, index) => (
        <TranscriptWord
          key={index}
          word={word}
          phase={getPhase(index, currentIndex)}
          onSeek={playback.seek}
          onBecomeCurrent={onCurrentWordChange}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap' },
});
