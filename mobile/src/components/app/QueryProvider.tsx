import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { createQueryClient } from '../../api/queryClient';
import { createPersistOptions } from '../../api/queryPersistence';
import { useServices } from '../../services/context';
import { getAccessToken } from '../../store/session';
import { getErrorMessage } from '../../utils/errorMessage';
import { showToast } from '../ui';

function useNewQueryClient() {
  const [queryClient] = useState(() =>
    createQueryClient((error) => showToast(getErrorMessage(error), 'error')),
  );
  return queryClient;
}

export function SignedOutQueryProvider({ children }: PropsWithChildren) {
  const queryClient = useNewQueryClient();
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/** Holds one account's server state, in memory and in the offline cache, until sign-out. */
export function AccountQueryProvider({ children }: PropsWithChildren) {
  const { offlineCache } = useServices();
  const queryClient = useNewQueryClient();
  const [persistOptions] = useState(() => createPersistOptions(offlineCache));

  useEffect(
    () => () => {
      if (getAccessToken() === null) {
        // This also cancels a throttled write, which would store the account's data again.
        persistOptions.persister.removeClient();
      }
    },
    [persistOptions],
  );

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
