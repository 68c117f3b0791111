import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  blockPrefix,
  fetchBlockedPrefixes,
  fetchCountries,
  unblockPrefix,
  type BlockedPrefix,
} from '../api/blockedPrefixes';

const PREFIX_LIST_KEY = ['blocks', 'prefixes'];
const TELEMARKETING_PREFIXES = ['+390843', '+390844'];

export function useBlockedPrefixes() {
  return useQuery({ queryKey: PREFIX_LIST_KEY, queryFn: fetchBlockedPrefixes });
}

export const countriesQueryOptions = queryOptions({
  queryKey: ['blocks', 'countries'],
  queryFn: fetchCountries,
});

export function useCountries() {
  return useQuery(countriesQueryOptions);
}

function usePrefixInvalidation(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: PREFIX_LIST_KEY });
}

export function useBlockPrefix({ showErrorToast = true } = {}) {
  const invalidatePrefixes = usePrefixInvalidation();
  return useMutation({
    mutationFn: blockPrefix,
    meta: { showErrorToast },
    onSuccess: invalidatePrefixes,
  });
}

export function useUnblockPrefix() {
  const invalidatePrefixes = usePrefixInvalidation();
  return useMutation({ mutationFn: unblockPrefix, onSuccess: invalidatePrefixes });
}

/** The preset is not stored: it is enabled while all of its prefixes are in `blockedPrefixes`. */
export function useTelemarketingPreset(blockedPrefixes: BlockedPrefix[]) {
  const invalidatePrefixes = usePrefixInvalidation();
  const presetEntries = blockedPrefixes.filter(({ prefix }) =>
    TELEMARKETING_PREFIXES.includes(prefix),
  );
  const missingPrefixes = TELEMARKETING_PREFIXES.filter(
    (prefix) => !presetEntries.some((entry) => entry.prefix === prefix),
  );

  const update = useMutation({
    mutationFn: (isEnabled: boolean) =>
      Promise.all(
        isEnabled
          ? missingPrefixes.map(blockPrefix)
          : presetEntries.map(({ id }) => unblockPrefix(id)),
      ),
    // One request can succeed while the other fails.
    onSettled: invalidatePrefixes,
  });

  return {
    isEnabled: update.isPending ? update.variables : missingPrefixes.length === 0,
    isSaving: update.isPending,
    setEnabled: update.mutate,
  };
}
