import { useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchCalls, fetchCallStatistics, type Call, type CallFilter } from '../api/calls';
import { getCallerNumber } from '../utils/caller';
import { flattenPages, usePaginatedList, type Pages } from './usePaginatedList';

export const CALL_LISTS_KEY = ['calls', 'list'];

function getListKey(filter: CallFilter) {
  return [...CALL_LISTS_KEY, filter];
}

function matchesFilter(call: Call, { outcome, number }: CallFilter): boolean {
  return (!outcome || call.outcome === outcome) && (!number || getCallerNumber(call) === number);
}

/** A filtered list starts from the matching cached calls, so it shows at once and works offline. */
export function useCallList(filter: CallFilter) {
  const queryClient = useQueryClient();

  return usePaginatedList<Call>({
    queryKey: getListKey(filter),
    queryFn: ({ pageParam }) => fetchCalls({ ...filter, cursor: pageParam }),
    staleTime: 0,
    initialDataUpdatedAt: () => queryClient.getQueryState(getListKey({}))?.dataUpdatedAt,
    initialData: (): Pages<Call> | undefined => {
      const cachedCalls = flattenPages(queryClient.getQueryData<Pages<Call>>(getListKey({})));
      const items = cachedCalls.filter((call) => matchesFilter(call, filter));
      return items.length > 0
        ? { pages: [{ items, next_cursor: null }], pageParams: [undefined] }
        : undefined;
    },
  });
}

export function useCallStatistics() {
  return useQuery({ queryKey: ['calls', 'statistics'], queryFn: fetchCallStatistics });
}
