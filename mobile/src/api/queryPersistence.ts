import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import type { OfflineCache } from '../services/types';
import { RESOURCES } from './resources';

export const QUERY_CACHE_KEY = 'queries';
export const MAX_PERSISTED_PAGE_COUNT = 5;
/** Exceeds the server's limit of 100 groups, so that their members never evict the group list. */
export const MAX_PERSISTED_QUERIES_PER_RESOURCE = 150;
const WRITE_INTERVAL_MS = 1000;
/**
 * The version of the stored query keys and response shapes. The persister discards any other, so a
 * new version needs a `deserialize` that converts the earlier ones.
 */
const FORMAT_VERSION = '1';

type PersistedQuery = DehydratedState['queries'][number];

function isPaginated(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Orders paginated lists first, so that opened messages never evict them, then newest first. */
function comparePriority(first: PersistedQuery, second: PersistedQuery): number {
  return (
    Number(isPaginated(second.state.data)) - Number(isPaginated(first.state.data)) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function truncatePages(data: unknown): unknown {
  if (!isPaginated(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

/** Keeps the last data without the error of a failed refetch, and marks it for a refetch. */
function compactQuery(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: truncatePages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function serializeClient(client: PersistedClient): string {
  const queries = RESOURCES.flatMap((resource) =>
    client.clientState.queries
      .filter((query) => query.queryKey[0] === resource)
      .sort(comparePriority)
      .slice(0, MAX_PERSISTED_QUERIES_PER_RESOURCE)
      .map(compactQuery),
  );
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createPersistOptions(
  offlineCache: OfflineCache,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage: offlineCache,
      key: QUERY_CACHE_KEY,
      throttleTime: WRITE_INTERVAL_MS,
      serialize: serializeClient,
    }),
    maxAge: Infinity,
    buster: FORMAT_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.persist !== false,
    },
  };
}
