import { useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchCalls, fetchCallStatistics, type Call, type CallFilter } from '../api/calls';
import { getCallerNumber } from '../utils/caller';
import { getInitialSubset, usePaginatedList } from './usePaginatedList';

function getListKey(filter: CallFilter) {
  return ['calls', 'list', filter];
}

function matchesFilter(call: Call, { outcome, number }: CallFilter): boolean {
  return (!outcome || call.outcome === outcome) && (!number || getCallerNumber(call) === number);
}

export function useCallList(filter: CallFilter) {
  const queryClient = useQueryClient();

  return usePaginatedList<Call>({
    queryKey: getListKey(filter),
    queryFn: ({ pageParam }) => fetchCalls({ ...filter, cursor: pageParam }),
    ...getInitialSubset<Call>(queryClient, getListKey({}), (call) => matchesFilter(call, filter)),
  });
}

export function useCallStatistics() {
  return useQuery({ queryKey: ['calls', 'statistics'], queryFn: fetchCallStatistics });
}
