import { apiClient } from './client';
import type { Schemas } from './types';

export type Me = Schemas['Me'];

export async function fetchMe(): Promise<Me> {
  const response = await apiClient.get<Me>('/me');
  return response.data;
}

export async function updatePreferences(changes: Schemas['PreferencesUpdate']): Promise<Me> {
  const response = await apiClient.patch<Me>('/me/preferences', changes);
  return response.data;
}
