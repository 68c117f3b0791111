import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createFakeOfflineCache } from '../../../dev/fakes/storage';
import {
  createPersistOptions,
  MAX_PERSISTED_PAGE_COUNT,
  MAX_PERSISTED_QUERIES_PER_RESOURCE,
} from '../../api/queryPersistence';

const ONE_YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const offlineCache = createFakeOfflineCache();
let queryClient: QueryClient;

function saveQueries() {
  return persistQueryClientSave({ queryClient, ...createPersistOptions(offlineCache) });
}

async function restoreQueries() {
  const restoredClient = new QueryClient();
  const options = createPersistOptions(offlineCache);
  await persistQueryClientRestore({ queryClient: restoredClient, ...options });
  return restoredClient;
}

function cacheOpenedMessages(messageCount: number) {
  for (let index = 1; index <= messageCount; index++) {
    queryClient.setQueryData(['messages', index], { index }, { updatedAt: Date.now() + index });
  }
}

beforeEach(() => {
  queryClient = new QueryClient();
});
afterEach(() => jest.useRealTimers());

test('cached data does not expire', async () => {
  queryClient.setQueryData(['groups'], ['Famiglia']);
  await saveQueries();

  jest.useFakeTimers({ now: Date.now() + ONE_YEAR_MS });

  expect((await restoreQueries()).getQueryData(['groups'])).toEqual(['Famiglia']);
});

test('data survives a failed refetch', async () => {
  queryClient.setQueryData(['groups'], ['Famiglia']);
  await queryClient.prefetchQuery({
    queryKey: ['groups'],
    queryFn: () => Promise.reject(new Error('offline')),
  });

  await saveQueries();

  expect((await restoreQueries()).getQueryState(['groups'])).toMatchObject({
    status: 'success',
    data: ['Famiglia'],
  });
});

test.each([
  { queryKey: ['contacts'], meta: undefined },
  { queryKey: ['messages', 'search'], meta: { persist: false } },
])('query $queryKey with meta $meta is not stored', async ({ queryKey, meta }) => {
  await queryClient.prefetchQuery({ queryKey, meta, queryFn: () => ['Mamma'] });

  await saveQueries();

  expect((await restoreQueries()).getQueryData(queryKey)).toBeUndefined();
});

test('a long list keeps only its first pages', async () => {
  const pages = Array.from({ length: 300 }, (_, index) => index);
  queryClient.setQueryData(['calls'], { pages, pageParams: pages });

  await saveQueries();

  const expectedPages = pages.slice(0, MAX_PERSISTED_PAGE_COUNT);
  expect((await restoreQueries()).getQueryData(['calls'])).toEqual({
    pages: expectedPages,
    pageParams: expectedPages,
  });
});

test('the oldest query of a resource is evicted above the limit', async () => {
  cacheOpenedMessages(MAX_PERSISTED_QUERIES_PER_RESOURCE + 1);

  await saveQueries();

  const restoredClient = await restoreQueries();
  expect(restoredClient.getQueryData(['messages', 1])).toBeUndefined();
  expect(restoredClient.getQueryData(['messages', 2])).toEqual({ index: 2 });
});

test('opened messages do not evict an older list', async () => {
  const list = { pages: [[]], pageParams: [''] };
  queryClient.setQueryData(['messages', 'list'], list);
  cacheOpenedMessages(MAX_PERSISTED_QUERIES_PER_RESOURCE);

  await saveQueries();

  expect((await restoreQueries()).getQueryData(['messages', 'list'])).toEqual(list);
});
