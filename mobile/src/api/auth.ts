import { apiClient } from './client';
import type { Schemas } from './types';

// Sign-out proceeds without the server, so it does not wait for the default timeout.
const SIGN_OUT_TIMEOUT_MS = 3000;

async function requestAccessToken(url: string, credentials?: object): Promise<string> {
  const response = await apiClient.post<Schemas['AccessToken']>(url, credentials);
  return response.data.access_token;
}

export async function requestCode(email: string): Promise<void> {
  await apiClient.post('/auth/code', { email });
}

export function verifyCode(credentials: Schemas['CodeSignIn']): Promise<string> {
  return requestAccessToken('/auth/verify', credentials);
}

export function verifyPassword(credentials: Schemas['PasswordSignIn']): Promise<string> {
  return requestAccessToken('/auth/password', credentials);
}

export function refreshAccessToken(): Promise<string> {
  return requestAccessToken('/auth/refresh');
}

export async function deleteSession(): Promise<void> {
  await apiClient.delete('/auth/session', { timeout: SIGN_OUT_TIMEOUT_MS });
}
