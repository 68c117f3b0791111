import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { meQueryOptions } from '../../hooks/me';
import { formatTime } from '../../utils/date';
import { OfflineBanner } from '../OfflineBanner';
import { EmptyState, Footnote, Screen } from '../ui';

/** A paid account waits here for an empty pool to be refilled. The socket reports the assignment. */
export function ServiceNumberPending({ header }: { header: ReactNode }) {
  const { t } = useTranslation('setup', { keyPrefix: 'numberPending' });
  const { dataUpdatedAt, isFetching, refetch } = useQuery(meQueryOptions);

  return (
    <Screen header={header}>
      <OfflineBanner />
      <EmptyState
        icon="phone-clock"
        tone="info"
        title={t('title')}
        description={t('description')}
        action={{ label: t('action'), loading: isFetching, onPress: () => refetch() }}
      />
      <Footnote>{t('lastCheck', { time: formatTime(dataUpdatedAt) })}</Footnote>
    </Screen>
  );
}
