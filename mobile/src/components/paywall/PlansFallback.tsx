import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../store/connection';
import { useTheme } from '../../theme';
import { TimeoutError } from '../../utils/timeout';
import { EmptyState, Skeleton, SkeletonGroup, useIsShortScreen, type IconName } from '../ui';

const PLAN_COUNT = 3;
const FAILURE_ICONS = {
  offline: 'cloud-off-outline',
  timeout: 'timer-sand',
  unreachable: 'store-alert-outline',
} satisfies Record<string, IconName>;

/** The paywall's content while it has no prices: loading or failed. */
export function PlansFallback({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation(['paywall', 'common']);
  const { radii } = useTheme();
  const isOnline = useIsOnline();
  const isShortScreen = useIsShortScreen();

  if (query.error === null) {
    return (
      <SkeletonGroup>
        {!isShortScreen && <Skeleton height={160} radius={radii.sheet} />}
        {Array.from({ length: PLAN_COUNT }, (_, index) => (
          <Skeleton key={index} height={66} radius={radii.card} />
        ))}
      </SkeletonGroup>
    );
  }

  const storeFailure = query.error instanceof TimeoutError ? 'timeout' : 'unreachable';
  const failure = isOnline ? storeFailure : 'offline';
  return (
    <EmptyState
      icon={FAILURE_ICONS[failure]}
      tone="warning"
      title={t(`loadFailure.${failure}`)}
      description={t('loadFailure.description')}
      action={{ label: t('common:retry'), onPress: () => query.refetch() }}
    />
  );
}
