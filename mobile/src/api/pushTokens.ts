import { apiClient } from './client';
import type { Schemas } from './types';

export async function savePushToken(registration: Schemas['PushTokenRegistration']): Promise<void> {
  await apiClient.put('/push-tokens', registration);
}
