import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  addMembers,
  createGroup,
  deleteGroup,
  fetchGroups,
  fetchMembers,
  removeMember,
  renameGroup,
  type Group,
  type GroupMember,
  type NewGroupMember,
} from '../api/groups';
import { invalidateResources } from '../api/resources';
import { useIsOnline } from '../store/connection';
import { createListOptions, flattenPages, usePaginatedList, type Pages } from './usePaginatedList';

const GROUP_LIST_KEY = ['groups', 'list'];

function sortByName(groups: Group[]): Group[] {
  return [...groups].sort((first, second) => first.name.localeCompare(second.name, 'it'));
}

/** Messages and calls show member labels too, but are refetched in the background. */
function invalidateMembers(queryClient: QueryClient): Promise<void> {
  invalidateResources(queryClient, ['messages', 'calls']);
  return invalidateResources(queryClient, ['groups']);
}

export function useGroups() {
  return useQuery({
    queryKey: GROUP_LIST_KEY,
    queryFn: () => fetchGroups(),
    select: sortByName,
  });
}

export function useGroupsWithNumber(number: string) {
  return useQuery({
    queryKey: ['groups', 'number', number],
    queryFn: () => fetchGroups({ number }),
    meta: { persist: false },
  });
}

function createMemberListOptions(groupId: string) {
  return createListOptions<GroupMember>({
    queryKey: ['groups', 'members', groupId],
    queryFn: ({ pageParam }) => fetchMembers(groupId, pageParam),
  });
}

export function useGroupMembers(groupId: string) {
  return usePaginatedList<GroupMember>(createMemberListOptions(groupId));
}

/** Each group costs a request, so its members are skipped while the cache has as many of them. */
export function useGroupsPrefetch(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const groups = useGroups().data;

  useEffect(() => {
    if (!isOnline || groups === undefined) {
      return;
    }
    for (const group of groups) {
      const options = createMemberListOptions(group.id);
      const cachedPages = queryClient.getQueryData<Pages<GroupMember>>(options.queryKey);
      if (cachedPages === undefined || flattenPages(cachedPages).length !== group.member_count) {
        queryClient.prefetchInfiniteQuery(options);
      }
    }
  }, [groups, isOnline, queryClient]);
}

/** Renames the group `groupId`, or creates one without it. The caller displays the error. */
export function useSaveGroup(groupId?: string) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (name: string) => (groupId ? renameGroup(groupId, name) : createGroup(name)),
    meta: { showErrorToast: false },
    onSuccess: (savedGroup) => {
      // The screen of a new group reads it from the list before the refetch ends.
      queryClient.setQueryData<Group[]>(GROUP_LIST_KEY, (groups = []) =>
        groups.filter(({ id }) => id !== savedGroup.id).concat(savedGroup),
      );
      invalidateResources(queryClient, ['groups']);
    },
  });
}

export function useDeleteGroup() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: deleteGroup,
    // Not awaited, so that the group's screen closes before the group leaves the cache.
    onSuccess: () => {
      invalidateResources(queryClient, ['greetings']);
      invalidateMembers(queryClient);
    },
  });
}

export function useAddMembers({ showErrorToast = true } = {}) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({ groupId, members }: { groupId: string; members: NewGroupMember[] }) =>
      addMembers(groupId, members),
    meta: { showErrorToast },
    onSuccess: () => invalidateMembers(queryClient),
  });
}

export function useRemoveMember() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: removeMember,
    onSuccess: () => invalidateMembers(queryClient),
  });
}
