import { apiClient } from './client';

export async function savePushToken(registration: {
  token: string;
  device: string;
  platform: 'ios' | 'android';
}): Promise<void> {
  await apiClient.put('/push-tokens', registration);
}
