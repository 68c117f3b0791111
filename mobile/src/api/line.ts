import { apiClient } from './client';
import type { Me } from './me';
import type { Schemas } from './types';

export type Network = Schemas['Network'];
export type ForwardingCheck = Schemas['ForwardingCheck'];

export async function updateLine(line: Schemas['LineUpdate']): Promise<Me> {
  const response = await apiClient.put<Me>('/me/line', line);
  return response.data;
}

export async function startForwardingCheck(): Promise<ForwardingCheck> {
  const response = await apiClient.post<ForwardingCheck>('/me/forwarding-check');
  return response.data;
}

export async function fetchForwardingCheck(): Promise<ForwardingCheck> {
  const response = await apiClient.get<ForwardingCheck>('/me/forwarding-check');
  return response.data;
}

export async function reportForwardingDeactivated(): Promise<Me> {
  const response = await apiClient.delete<Me>('/me/forwarding');
  return response.data;
}
