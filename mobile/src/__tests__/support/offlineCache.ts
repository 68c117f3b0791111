import { waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes';
import { QUERY_CACHE_KEY } from '../../api/queryPersistence';

/** Waits for the throttled write that puts `text` in the offline cache. */
export function waitUntilCached({ offlineCache }: FakeServices, text: string): Promise<void> {
  return waitFor(() => expect(offlineCache.getItem(QUERY_CACHE_KEY)).toContain(text));
}
