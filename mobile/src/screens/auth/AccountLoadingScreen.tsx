import { useIsRestoring, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../components/QueryView';
import { Button, ListSkeleton, Screen, ScreenHeader } from '../../components/ui';
import { useSignOut } from '../../hooks/auth';

/** Shown while the account is neither cached nor loaded, which is usually right after sign-in. */
export function AccountLoadingScreen({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation(['auth', 'common']);
  const signOut = useSignOut();
  const isRestoringCache = useIsRestoring();
  const hasFailed = query.errorUpdateCount > 0;

  // Restoring takes about one frame, in which a skeleton would only flash.
  if (isRestoringCache) {
    return null;
  }
  return (
    <Screen header={<ScreenHeader title={t('common:appName')} />}>
      <QueryFallback query={query} skeleton={<ListSkeleton rowCount={5} />} />
      {hasFailed && (
        <Button
          variant="plain"
          label={t('signOut')}
          loading={signOut.isPending}
          onPress={signOut.mutate}
        />
      )}
    </Screen>
  );
}
