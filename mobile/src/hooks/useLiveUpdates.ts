import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateResources } from '../api/resources';
import { subscribeToChanges } from '../api/socket';
import { useServices } from '../services/context';
import { useConnectionStore } from '../store/connection';
import { useSessionStore } from '../store/session';

/** Refetches the resources that the server reports as changed. Each session has its own socket. */
export function useLiveUpdates(): void {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  const sessionIndex = useSessionStore((state) => state.sessionIndex);

  useEffect(() => {
    if (hasNetwork) {
      return subscribeToChanges(apiUrl, (resources) => invalidateResources(queryClient, resources));
    }
  }, [apiUrl, hasNetwork, queryClient, sessionIndex]);
}
