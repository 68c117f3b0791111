import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../store/connection';
import { createThemedStyles, useTheme } from '../../theme';
import { TimeoutError } from '../../utils/timeout';
import { Card, EmptyState, Skeleton, SkeletonGroup, useIsShortScreen, type IconName } from '../ui';

const PLAN_COUNT = 3;
const FAILURE_ICONS = {
  offline: 'cloud-off-outline',
  timeout: 'timer-sand',
  unreachable: 'store-alert-outline',
} satisfies Record<string, IconName>;

/** The paywall's content while it has no prices: loading or failed. */
export function PlansFallback({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation(['paywall', 'common']);
  const styles = useStyles();
  const { radii } = useTheme();
  const isOnline = useIsOnline();
  const isShortScreen = useIsShortScreen();

  if (query.error === null) {
    return (
      <SkeletonGroup>
        {!isShortScreen && <Skeleton height={160} radius={radii.sheet} />}
        {Array.from({ length: PLAN_COUNT }, (_, index) => (
          <Card key={index} style={styles.option}>
            <Skeleton width={24} height={24} radius={radii.pill} />
            <View style={styles.lines}>
              <Skeleton width="70%" />
              <Skeleton width="45%" height={10} />
            </View>
            <Skeleton width={56} />
          </Card>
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

const useStyles = createThemedStyles(({ spacing }) => ({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: 6 },
}));
