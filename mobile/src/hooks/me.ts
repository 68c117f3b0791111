import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchMe, updatePreferences, type Me } from '../api/me';

export const meQueryOptions = queryOptions({ queryKey: ['me'], queryFn: fetchMe });

/** Returns the account. Signed-in screens mount only after it is loaded. */
export function useMe(): Me {
  const { data: me } = useQuery({ ...meQueryOptions, refetchOnMount: false });
  if (me === undefined) {
    throw new Error('useMe was called before the `me` query had data');
  }
  return me;
}

/** Returns a function that stores a `Me` returned by a mutation. */
export function useSetMe(): (me: Me) => Promise<void> {
  const queryClient = useQueryClient();
  return async (me) => {
    // A request that started before the mutation would overwrite `me` with older data.
    await queryClient.cancelQueries({ queryKey: meQueryOptions.queryKey, exact: true });
    queryClient.setQueryData(meQueryOptions.queryKey, me);
  };
}

export function useUpdatePreferences() {
  const setMe = useSetMe();
  return useMutation({ mutationFn: updatePreferences, onSuccess: setMe });
}

/** A subscription in its grace period has the rights of an active one. */
export function useRights(): { isActive: boolean; isPremium: boolean } {
  const { plan, status } = useMe().subscription;
  const isActive = status !== 'expired';
  return { isActive, isPremium: isActive && (plan === 'premium_month' || plan === 'premium_year') };
}
