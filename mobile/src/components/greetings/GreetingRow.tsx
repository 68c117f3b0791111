import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createGreetingSource } from '../../api/audioSources';
import type { Greeting } from '../../api/greetings';
import { formatDuration } from '../../utils/date';
import { getGreetingTarget } from '../../utils/greetingTargets';
import { PlayButton } from '../player/PlayButton';
import { ListItem, useIsNarrowScreen } from '../ui';
import { useTargetPresentation } from './useTargetPresentation';

interface GreetingRowProps {
  greeting: Greeting;
  /** Replaces the name of the greeting's target. */
  title?: string;
  isPlaybackDisabled?: boolean;
  /** A control after the play button. It replaces the detail and, on a narrow screen, the tile. */
  action?: ReactNode;
  onPress?: () => void;
}

export function GreetingRow({
  greeting,
  title,
  isPlaybackDisabled,
  action,
  onPress,
}: GreetingRowProps) {
  const { t } = useTranslation('greetings');
  const presentation = useTargetPresentation(getGreetingTarget(greeting));
  const isNarrowScreen = useIsNarrowScreen();
  const rowTitle = title ?? presentation.title;
  const details = [
    !action && presentation.detail,
    t('row.audio', {
      source: t(`sources.${greeting.source}`),
      duration: formatDuration(greeting.duration_s),
    }),
  ];

  return (
    <ListItem
      title={rowTitle}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={action && isNarrowScreen ? null : presentation.tile}
      onPress={onPress}
      action={
        <>
          <PlayButton
            source={createGreetingSource(greeting)}
            title={rowTitle}
            disabled={isPlaybackDisabled}
          />
          {action}
        </>
      }
    />
  );
}
