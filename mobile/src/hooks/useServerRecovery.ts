import { useEffect } from 'react';

import { probeServer } from '../api/health';
import { useConnectionStore } from '../store/connection';

const PROBE_INTERVAL_MS = 5000;

/** Polls an unreachable server, because the device reports no event when it is back. */
export function useServerRecovery(): void {
  const isServerReachable = useConnectionStore((state) => state.isServerReachable);

  useEffect(() => {
    if (!isServerReachable) {
      const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isServerReachable]);
}
