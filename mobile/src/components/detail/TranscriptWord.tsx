import { memo, useEffect, useRef } from 'react';
import type { HostInstance, Text as NativeText } from 'react-native';

import type { MessageDetail } from '../../api/messages';
import { useDialler } from '../../hooks/useDialler';
import { createThemedStyles } from '../../theme';
import { Text } from '../ui';

const PHASE_COLORS = { spoken: 'text', current: 'primary', upcoming: 'textSecondary' } as const;
const TRAILING_PUNCTUATION_PATTERN = /\D+$/;

export type Word = MessageDetail['words'][number];
export type WordPhase = keyof typeof PHASE_COLORS;

interface TranscriptWordProps {
  word: Word;
  phase: WordPhase;
  onSeek: (positionMs: number) => void;
  onBecomeCurrent: (wordElement: HostInstance) => void;
}

function SpokenNumber({ text, number }: { text: string; number: string }) {
  const { dial } = useDialler();
  const digits = text.replace(TRAILING_PUNCTUATION_PATTERN, '');

  return (
    <>
      <Text
        role="link"
        variant="transcript"
        weight="semibold"
        color="primary"
        onPress={() => dial(number)}
      >
        {digits}
      </Text>
      {text.slice(digits.length)}
    </>
  );
}

/** A view of its own, because nested text can have no rounded background and cannot be measured. */
export const TranscriptWord = memo(function TranscriptWordView({
  word,
  phase,
  onSeek,
  onBecomeCurrent,
}: TranscriptWordProps) {
  const styles = useStyles();
  const elementRef = useRef<NativeText>(null);
  const isCurrent = phase === 'current';

  useEffect(() => {
    if (isCurrent && elementRef.current) {
      onBecomeCurrent(elementRef.current);
    }
  }, [isCurrent, onBecomeCurrent]);

  return (
    <Text
      ref={elementRef}
      accessible={false}
      variant="transcript"
      color={PHASE_COLORS[phase]}
      onPress={() => onSeek(word.start_ms)}
      style={[styles.word, isCurrent && styles.currentWord]}
    >
      {word.phone_number ? <SpokenNumber text={word.text} number={word.phone_number} /> : word.text}
    </Text>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  // The margin cancels the padding, so that the highlight takes up no space in the line.
  word: { paddingHorizontal: 2, marginHorizontal: -2 },
  currentWord: {
    borderRadius: 5,
    overflow: 'hidden',
    backgroundColor: colors.primaryTint,
  },
}));
