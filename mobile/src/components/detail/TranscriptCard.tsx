import { useTranslation } from 'react-i18next';
import { View, type HostInstance } from 'react-native';

import type { MessageDetail } from '../../api/messages';
import { useServices } from '../../services/context';
import type { Playback } from '../../store/playback';
import { createThemedStyles } from '../../theme';
import { Card, IconButton, showToast, Text } from '../ui';
import { TimedTranscript } from './TimedTranscript';
import { TranscriptStatus } from './TranscriptStatus';

interface TranscriptCardProps {
  message: MessageDetail;
  playback: Playback;
  onCurrentWordChange: (wordElement: HostInstance) => void;
}

function TranscriptBody({ message, ...timedProps }: TranscriptCardProps) {
  if (!message.transcript) {
    return <TranscriptStatus message={message} />;
  }
  // A message that comes from the cached list has no word times.
  if (message.words.length === 0) {
    return <Text variant="transcript">{message.transcript}</Text>;
  }
  return <TimedTranscript words={message.words} {...timedProps} />;
}

export function TranscriptCard(props: TranscriptCardProps) {
  const { t } = useTranslation('detail', { keyPrefix: 'transcript' });
  const styles = useStyles();
  const { clipboard } = useServices();
  const { transcript } = props.message;

  function copyText(text: string) {
    clipboard.copyText(text);
    showToast(t('copied'), 'success');
  }

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="overline" color="primary">
        {t('title')}
      </Text>
      {transcript ? (
        <View style={styles.copyButton}>
          <IconButton
            icon="content-copy"
            iconSize={20}
            variant="plain"
            color="textSecondary"
            label={t('copy')}
            onPress={() => copyText(transcript)}
          />
        </View>
      ) : null}
      <TranscriptBody {...props} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  copyButton: { position: 'absolute', top: 2, right: 2 },
}));
