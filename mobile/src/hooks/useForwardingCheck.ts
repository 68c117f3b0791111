import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import {
  fetchForwardingCheck,
  reportForwardingDeactivated,
  startForwardingCheck,
  type ForwardingCheck,
} from '../api/line';
import { invalidateResources } from '../api/resources';
import { useSetMe } from './me';

const POLL_INTERVAL_MS = 2000;

const checkQueryOptions = queryOptions({
  queryKey: ['forwardingCheck'],
  queryFn: fetchForwardingCheck,
  staleTime: 0,
  gcTime: 0,
  refetchInterval: ({ state }) => state.data?.state === 'pending' && POLL_INTERVAL_MS,
});

interface ForwardingCheckProgress {
  /** `idle` until a running check is seen, so that an old result is not presented as new. */
  state: ForwardingCheck['state'] | 'idle';
  deadlineMs: number;
  isStarting: boolean;
  startCheck(onStarted: () => void): void;
}

function computeDeadlineMs(check: ForwardingCheck): number {
  return Date.now() + check.remaining_s * 1000;
}

/** Follows the server's check, including one that was started before a restart of the app. */
export function useForwardingCheck(): ForwardingCheckProgress {
  const queryClient = useQueryClient();
  const { data: check } = useQuery(checkQueryOptions);
  // Set once for each check: following every poll would make the countdown skip seconds.
  const [deadlineMs, setDeadlineMs] = useState(0);
  if (check?.state === 'pending' && deadlineMs === 0) {
    setDeadlineMs(computeDeadlineMs(check));
  }
  const state = check === undefined || deadlineMs === 0 ? 'idle' : check.state;

  const checkStart = useMutation({
    mutationFn: startForwardingCheck,
    onSuccess: async (startedCheck) => {
      await queryClient.cancelQueries({ queryKey: checkQueryOptions.queryKey });
      queryClient.setQueryData(checkQueryOptions.queryKey, startedCheck);
      setDeadlineMs(computeDeadlineMs(startedCheck));
    },
  });

  const { mutate: resetVerification, isPending: isResetting } = useMutation({
    mutationFn: reportForwardingDeactivated,
    onSuccess: useSetMe(),
    meta: { showErrorToast: false },
  });

  useEffect(() => {
    if (state === 'passed') {
      invalidateResources(queryClient, ['me']);
    } else if (state === 'failed') {
      resetVerification();
    }
  }, [queryClient, resetVerification, state]);

  return {
    state,
    deadlineMs,
    // The reset would cancel a check that started before it ended.
    isStarting: checkStart.isPending || isResetting,
    startCheck: (onStarted) => checkStart.mutate(undefined, { onSuccess: onStarted }),
  };
}
