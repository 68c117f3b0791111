import { MutationCache, QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from './ApiError';
import { RESOURCES } from './resources';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Set to false to keep a resource's query out of the offline cache. */
      persist?: boolean;
    };
    mutationMeta: {
      /** Set to false when the caller displays the error itself. */
      showErrorToast?: boolean;
    };
  }
}

const STALE_TIME_MS = 30_000;

export function createQueryClient(showError: (error: Error) => void): QueryClient {
  const queryClient = new QueryClient({
    // `networkMode: 'always'` makes an offline request fail instead of pausing until reconnection.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _onMutateResult, mutation) => {
        // The Welcome screen explains an ended session.
        if (mutation.meta?.showErrorToast !== false && !hasErrorCode(error, 'unauthorized')) {
          showError(error);
        }
      },
    }),
  });
  for (const resource of RESOURCES) {
    queryClient.setQueryDefaults([resource], {
      // A garbage-collected query would also disappear from the offline cache.
      gcTime: Infinity,
      refetchOnReconnect: 'always',
      refetchOnWindowFocus: 'always',
    });
  }
  return queryClient;
}
