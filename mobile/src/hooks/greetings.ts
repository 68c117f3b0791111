import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  deleteGreeting,
  fetchGreetings,
  fetchSystemGreeting,
  getGreetingFileName,
  saveGreeting,
  type Greeting,
  type GreetingDraft,
  type GreetingTarget,
} from '../api/greetings';
import { invalidateResources } from '../api/resources';
import { useServices } from '../services/context';

const GREETING_LIST_KEY = ['greetings', 'list'];

export function useGreetings() {
  return useQuery({ queryKey: GREETING_LIST_KEY, queryFn: fetchGreetings });
}

export function useSystemGreeting() {
  return useQuery({ queryKey: ['greetings', 'system'], queryFn: fetchSystemGreeting });
}

/** Returns a function that removes a greeting from both caches and stores its replacement, if any. */
function useGreetingCacheUpdate() {
  const queryClient = useQueryClient();
  const { audioCache } = useServices();

  return async (greetingId: string, replacement?: Greeting) => {
    const greetings = queryClient.getQueryData<Greeting[]>(GREETING_LIST_KEY) ?? [];
    const obsoleteGreeting = greetings.find(({ id }) => id === greetingId);
    if (obsoleteGreeting) {
      await audioCache.removeFile(getGreetingFileName(obsoleteGreeting));
    }
    const otherGreetings = greetings.filter(({ id }) => id !== greetingId);
    queryClient.setQueryData(GREETING_LIST_KEY, otherGreetings.concat(replacement ?? []));
    // Groups and their members report which greeting applies to them.
    invalidateResources(queryClient, ['greetings', 'groups']);
  };
}

/** The caller displays the mutation's error. */
export function useSaveGreeting(target: GreetingTarget) {
  const updateCaches = useGreetingCacheUpdate();

  return useMutation({
    mutationFn: (draft: GreetingDraft) => saveGreeting(target, draft),
    meta: { showErrorToast: false },
    onSuccess: (greeting) => updateCaches(greeting.id, greeting),
  });
}

export function useDeleteGreeting() {
  const updateCaches = useGreetingCacheUpdate();

  return useMutation({
    mutationFn: deleteGreeting,
    onSuccess: (_result, greetingId) => updateCaches(greetingId),
  });
}
