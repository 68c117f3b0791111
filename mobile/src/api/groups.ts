import { apiClient } from './client';
import type { Schemas } from './types';

export type Group = Schemas['Group'];

/** The first page holds all of an account's groups. */
export async function fetchGroups(): Promise<Group[]> {
  const response = await apiClient.get<Schemas['GroupPage']>('/groups');
  return response.data.items;
}
