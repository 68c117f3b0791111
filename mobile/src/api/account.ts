import { apiClient } from './client';
import type { Schemas } from './types';

/** Returns a new access token, because the server revokes every earlier session. */
export async function updatePassword(update: Schemas['PasswordUpdate']): Promise<string> {
  const response = await apiClient.put<Schemas['AccessToken']>('/me/password', update);
  return response.data.access_token;
}

export async function deleteAccount(isForwardingDeactivated: boolean): Promise<void> {
  await apiClient.delete('/me', { params: { forwarding_deactivated: isForwardingDeactivated } });
}
