import type { Message } from '../../api/messages';
import { i18n } from '../../i18n';
import { createThemedStyles } from '../../theme';
import { Text } from '../ui';

/** Returns the transcript, or the text that explains its absence. */
export function getTranscriptText({ transcript, transcript_state }: Message): string {
  const isPending = transcript_state === 'pending';
  return (
    transcript ||
    i18n.t(isPending ? 'row.transcriptPending' : 'row.transcriptUnavailable', { ns: 'messages' })
  );
}

/** The first line of the transcript, or a search excerpt with its matches highlighted. */
export function TranscriptPreview({ message }: { message: Message }) {
  const styles = useStyles();
  const { excerpt, transcript, read } = message;

  return (
    <Text
      variant="bodySmall"
      color={read || !transcript ? 'textSecondary' : 'text'}
      numberOfLines={excerpt ? 2 : 1}
      style={!transcript && styles.status}
    >
      {excerpt?.map(({ text, is_match }, index) =>
        is_match ? (
          <Text key={index} variant="bodySmall" weight="bold" color="primary" style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      ) ?? getTranscriptText(message)}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  status: { fontStyle: 'italic' },
  match: { backgroundColor: colors.primaryTint },
}));
