import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../api/ApiError';
import { useIsOnline } from '../store/connection';
import { getErrorMessage } from '../utils/errorMessage';
import { EmptyState, ErrorState } from './ui';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch(): unknown };
  skeleton: ReactNode;
}

/** The state of a query that has no data: offline, failed or loading. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retryQuery = () => query.refetch();

  if (!isOnline || hasErrorCode(query.error, 'network_error')) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t('offline.title')}
        description={t('offline.description')}
        action={{ label: t('retry'), onPress: retryQuery, loading: query.isFetching }}
      />
    );
  }
  if (query.error !== null) {
    return <ErrorState description={getErrorMessage(query.error)} onRetry={retryQuery} />;
  }
  return skeleton;
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryFallbackProps['query'] & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, cached data included, or else its `QueryFallback`. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  if (query.data === undefined) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return children(query.data);
}
