import type { Me } from '../api/me';
import { useIsOnline } from '../store/connection';
import { useMe } from './me';
import { useCurrentTime } from './useCurrentTime';

/** Returns today's usage, or null when offline with only the figures of an earlier day. */
export function useDailyUsage(): Me['usage'] | null {
  const { usage } = useMe();
  const isOnline = useIsOnline();
  const hasDayEnded = useCurrentTime() >= Date.parse(usage.resets_at);

  return hasDayEnded && !isOnline ? null : usage;
}
