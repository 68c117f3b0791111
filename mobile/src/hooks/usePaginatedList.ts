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

/**
 * Returns options that start a filtered list from the matching items of the cached list at
 * `sourceKey`, so that it shows at once and works offline. The server's list then replaces it.
 */
export function getInitialSubset<Item>(
  queryClient: QueryClient,
  sourceKey: QueryKey,
  isIncluded: (item: Item) => boolean,
) {
  return {
    staleTime: 0,
    initialDataUpdatedAt: () => queryClient.getQueryState(sourceKey)?.dataUpdatedAt,
    initialData: (): Pages<Item> | undefined => {
      const items = flattenPages(queryClient.getQueryData<Pages<Item>>(sourceKey)).filter(
        isIncluded,
      );
      return items.length > 0
        ? { pages: [{ items, next_cursor: null }], pageParams: [undefined] }
        : undefined;
    },
  };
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
