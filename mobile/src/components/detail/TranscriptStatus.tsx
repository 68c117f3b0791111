import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message } from '../../api/messages';
import { createThemedStyles } from '../../theme';
import { getTranscriptText } from '../messages/TranscriptPreview';
import { IconTile, Skeleton, SkeletonGroup, Text } from '../ui';

const NO_WORDS = { icon: 'ear-hearing-off', tone: 'neutral', explanation: 'skipped' } as const;
const PRESENTATIONS = {
  pending: { icon: 'text-recognition', tone: 'primary', explanation: 'pending' },
  failed: { icon: 'text-box-remove-outline', tone: 'warning', explanation: 'failed' },
  skipped: NO_WORDS,
  done: NO_WORDS,
} as const;

/** Explains why `message` has no transcript. */
export function TranscriptStatus({ message }: { message: Message }) {
  const { t } = useTranslation('detail', { keyPrefix: 'transcript' });
  const styles = useStyles();
  const { icon, tone, explanation } = PRESENTATIONS[message.transcript_state];

  return (
    <View style={styles.status}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <Text weight="semibold">{getTranscriptText(message)}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t(explanation)}
          </Text>
        </View>
      </View>
      {message.transcript_state === 'pending' && (
        <SkeletonGroup>
          <Skeleton />
          <Skeleton width="60%" />
        </SkeletonGroup>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  status: { gap: spacing.lg, marginTop: spacing.xs },
  summary: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
}));
