import { useMutation } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createMessageSource } from '../../api/audioSources';
import type { Message } from '../../api/messages';
import { useServices } from '../../services/context';
import { stopActivePlayback } from '../../store/playback';
import { formatDate, formatDuration, formatTime } from '../../utils/date';
import { ActionSheet, IconButton } from '../ui';

interface ShareMessageButtonProps {
  message: Message;
  callerName: string;
}

/** Offers the audio or the text. A message without a transcript shares its audio at once. */
export function ShareMessageButton({ message, callerName }: ShareMessageButtonProps) {
  const { t } = useTranslation('detail', { keyPrefix: 'share' });
  const { audioCache, sharing } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { transcript, started_at } = message;

  const shareAudio = useMutation({
    onMutate: stopActivePlayback,
    mutationFn: async () => {
      const uri = await createMessageSource(message).loadUri(audioCache);
      const timestamp = dayjs(started_at).format('YYYY-MM-DD-HHmm');
      await sharing.shareAudio(uri, t('fileName', { callerName, timestamp }));
    },
  });
  const shareText = useMutation({
    onMutate: stopActivePlayback,
    mutationFn: () =>
      sharing.shareText(
        t('content', {
          callerName,
          date: formatDate(started_at),
          time: formatTime(started_at),
          transcript,
        }),
      ),
  });

  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label={t('label')}
        loading={shareAudio.isPending}
        onPress={() => (transcript ? setIsSheetOpen(true) : shareAudio.mutate())}
      />
      <ActionSheet
        visible={isSheetOpen}
        title={t('title')}
        actions={[
          {
            label: t('audio'),
            description: t('audioDescription', { duration: formatDuration(message.duration_s) }),
            icon: 'waveform',
            onPress: shareAudio.mutate,
          },
          {
            label: t('text'),
            description: t('textDescription'),
            icon: 'text',
            tone: 'info',
            onPress: shareText.mutate,
          },
        ]}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
