import { useEffect } from 'react';

import { QUERY_CACHE_KEY } from '../api/queryPersistence';
import { useServices } from '../services/context';
import { useConnectionStore } from '../store/connection';
import { endSetup } from '../store/setup';

/**
 * Removes the last account's data from the device. It runs at every signed-out launch too, which
 * completes a sign-out that was interrupted.
 */
export function useSignOutCleanup(): void {
  const { audioCache, crashReporter, offlineCache, push } = useServices();
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);

  useEffect(() => {
    endSetup();
    offlineCache.removeItem(QUERY_CACHE_KEY);
    audioCache.clear().catch((error: Error) => crashReporter.recordError(error));
  }, [audioCache, crashReporter, offlineCache]);

  // Invalidating the push token fails offline, so it is repeated when the network returns.
  useEffect(() => {
    push.unregister().catch(() => undefined);
  }, [hasNetwork, push]);
}
