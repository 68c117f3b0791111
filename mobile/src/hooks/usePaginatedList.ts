import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import { useMemo } from 'react';

interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

type Cursor = string | undefined;

export type Pages<Item> = InfiniteData<Page<Item>, Cursor>;

type PaginatedListOptions<Item> = Omit<
  UseInfiniteQueryOptions<Page<Item>, Error, Pages<Item>, QueryKey, Cursor>,
  'initialPageParam' | 'getNextPageParam'
>;

export type PaginatedList<Item> = ReturnType<typeof usePaginatedList<Item>>;

export function flattenPages<Item>(data: Pages<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Returns the items of every cached list whose key starts with `queryKey`. */
export function getCachedItems<Item>(queryClient: QueryClient, queryKey: QueryKey): Item[] {
  return queryClient
    .getQueriesData<Pages<Item>>({ queryKey })
    .flatMap(([, data]) => flattenPages(data));
}

/**
 * Edits every cached list whose key starts with `queryKey`. Each keeps the time of its last fetch,
 * which the offline banner shows.
 */
export function updateCachedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[]) => Item[],
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    queryClient.setQueryData<Pages<Item>>(
      query.queryKey,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
        },
      { updatedAt: query.state.dataUpdatedAt },
    );
  }
}

export function createListOptions<Item>(options: PaginatedListOptions<Item>) {
  return {
    ...options,
    initialPageParam: undefined as Cursor,
    getNextPageParam: (page: Page<Item>) => page.next_cursor,
  };
}

export function usePaginatedList<Item>(options: PaginatedListOptions<Item>) {
  const query = useInfiniteQuery(createListOptions(options));
  const items = useMemo(() => flattenPages(query.data), [query.data]);
  const isEmpty = query.data !== undefined && !query.isPlaceholderData && items.length === 0;
  return { items, isEmpty, query };
}
