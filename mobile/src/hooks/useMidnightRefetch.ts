import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateResources } from '../api/resources';
import { useMe } from './me';

/** Covers a device clock that runs slightly ahead of the server's. */
const CLOCK_SKEW_MS = 2000;

/** Refetches the daily figures when the server's day ends. */
export function useMidnightRefetch(): void {
  const queryClient = useQueryClient();
  const { usage } = useMe();

  useEffect(() => {
    const delayMs = Math.max(0, Date.parse(usage.resets_at) - Date.now()) + CLOCK_SKEW_MS;
    const timeoutId = setTimeout(() => invalidateResources(queryClient, ['me', 'calls']), delayMs);
    return () => clearTimeout(timeoutId);
  }, [queryClient, usage.resets_at]);
}
