import { apiClient } from './client';
import type { Schemas } from './types';

export type Group = Schemas['Group'];
export type GroupMember = Schemas['GroupMember'];
export type NewGroupMember = Schemas['NewGroupMember'];

export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_MEMBER_LABEL_LENGTH = 200;

/** Returns all groups, which fit in one page, or those that contain `number`. */
export async function fetchGroups(params: { number?: string } = {}): Promise<Group[]> {
  const response = await apiClient.get<Schemas['GroupPage']>('/groups', { params });
  return response.data.items;
}

export async function createGroup(name: string): Promise<Group> {
  const response = await apiClient.post<Group>('/groups', { name });
  return response.data;
}

export async function renameGroup(groupId: string, name: string): Promise<Group> {
  const response = await apiClient.patch<Group>(`/groups/${groupId}`, { name });
  return response.data;
}

export async function deleteGroup(groupId: string): Promise<void> {
  await apiClient.delete(`/groups/${groupId}`);
}

export async function fetchMembers(
  groupId: string,
  cursor?: string,
): Promise<Schemas['GroupMemberPage']> {
  const response = await apiClient.get<Schemas['GroupMemberPage']>(`/groups/${groupId}/members`, {
    params: { cursor },
  });
  return response.data;
}

/** Skips the numbers that the group has, and fails with `duplicate_number` if it has them all. */
export async function addMembers(
  groupId: string,
  members: NewGroupMember[],
): Promise<Schemas['AddedGroupMembers']> {
  const response = await apiClient.post<Schemas['AddedGroupMembers']>(
    `/groups/${groupId}/members`,
    { members },
  );
  return response.data;
}

export async function removeMember(member: GroupMember): Promise<void> {
  await apiClient.delete(`/groups/${member.group_id}/members/${member.id}`);
}
