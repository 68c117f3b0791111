import { useTranslation } from 'react-i18next';

import { createGreetingSource } from '../../api/audioSources';
import type { Greeting } from '../../api/greetings';
import { useSystemGreeting } from '../../hooks/greetings';
import { formatDuration } from '../../utils/date';
import { PlayButton } from '../player/PlayButton';
import { GreetingCard } from './GreetingCard';

interface DefaultGreetingCardProps {
  /** Without it, callers hear the system greeting. */
  greeting?: Greeting;
  onEdit?: () => void;
}

export function DefaultGreetingCard({ greeting, onEdit }: DefaultGreetingCardProps) {
  const { t } = useTranslation('greetings');
  const systemGreeting = useSystemGreeting().data;
  const activeGreeting = greeting ?? systemGreeting;
  const title = t('kinds.default.title');

  function getText(): string {
    if (greeting?.source === 'recorded') {
      return t('card.recorded', { duration: formatDuration(greeting.duration_s) });
    }
    const text = greeting?.tts_text ?? systemGreeting?.text;
    return text ? t('quote', { text }) : t('card.system');
  }

  return (
    <GreetingCard
      caption={`${title} · ${t(`sources.${greeting?.source ?? 'system'}`)}`}
      text={getText()}
      edit={onEdit && { label: t(greeting ? 'card.edit' : 'card.customize'), onPress: onEdit }}
      playButton={
        activeGreeting && (
          <PlayButton
            source={createGreetingSource(activeGreeting)}
            title={title}
            variant="onGradient"
          />
        )
      }
    />
  );
}
