import { apiClient } from './client';

/** Never rejects: the client's interceptors record the outcome in the connection store. */
export async function probeServer(): Promise<void> {
  await apiClient.get('/health').catch(() => undefined);
}
