import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { blockNumber, fetchBlockEntries, unblockNumber, type BlockEntry } from '../api/blocks';
import { invalidateResources } from '../api/resources';
import { getCachedItems, usePaginatedList } from './usePaginatedList';

const BLOCK_LIST_KEY = ['blocks', 'list'];

export function useBlockList() {
  return usePaginatedList<BlockEntry>({
    queryKey: BLOCK_LIST_KEY,
    queryFn: ({ pageParam }) => fetchBlockEntries({ cursor: pageParam }),
  });
}

/** The query's data is null when `number` is not on the block list. */
export function useBlockEntry(number: string) {
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: ['blocks', 'number', number],
    queryFn: async () => (await fetchBlockEntries({ number })).items[0] ?? null,
    initialData: () =>
      getCachedItems<BlockEntry>(queryClient, BLOCK_LIST_KEY).find(
        (entry) => entry.number_e164 === number,
      ),
    meta: { persist: false },
  });
}

/** The refetch is not awaited: a sheet that stayed open for it would offer the opposite action. */
function useBlockListInvalidation(): () => void {
  const queryClient = useQueryClient();
  return () => {
    invalidateResources(queryClient, ['blocks']);
  };
}

export function useBlockNumber({ showErrorToast = true } = {}) {
  const invalidateBlockList = useBlockListInvalidation();
  return useMutation({
    mutationFn: blockNumber,
    meta: { showErrorToast },
    onSuccess: invalidateBlockList,
  });
}

export function useUnblockNumber() {
  const invalidateBlockList = useBlockListInvalidation();
  return useMutation({ mutationFn: unblockNumber, onSuccess: invalidateBlockList });
}
