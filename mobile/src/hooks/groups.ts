import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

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
import { usePaginatedList } from './usePaginatedList';

/** Messages and calls show a member's label as the caller's name. */
const RESOURCES_WITH_MEMBERS = ['groups', 'messages', 'calls'] as const;

function sortByName(groups: Group[]): Group[] {
  return [...groups].sort((first, second) => first.name.localeCompare(second.name, 'it'));
}

export function useGroups() {
  return useQuery({
    queryKey: ['groups', 'list'],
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

export function useGroupMembers(groupId: string) {
  return usePaginatedList<GroupMember>({
    queryKey: ['groups', 'members', groupId],
    queryFn: ({ pageParam }) => fetchMembers(groupId, pageParam),
  });
}

/** Renames the group `groupId`, or creates one without it. The caller displays the error. */
export function useSaveGroup(groupId?: string) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (name: string) => (groupId ? renameGroup(groupId, name) : createGroup(name)),
    meta: { showErrorToast: false },
    onSuccess: () => invalidateResources(queryClient, ['groups']),
  });
}

export function useDeleteGroup() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: deleteGroup,
    // Not awaited, so that the group's screen closes before the group leaves the cache.
    onSuccess: () => {
      invalidateResources(queryClient, ['greetings', ...RESOURCES_WITH_MEMBERS]);
    },
  });
}

export function useAddMembers({ showErrorToast = true } = {}) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({ groupId, members }: { groupId: string; members: NewGroupMember[] }) =>
      addMembers(groupId, members),
    meta: { showErrorToast },
    onSuccess: () => invalidateResources(queryClient, RESOURCES_WITH_MEMBERS),
  });
}

export function useRemoveMember() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: removeMember,
    onSuccess: () => invalidateResources(queryClient, RESOURCES_WITH_MEMBERS),
  });
}
