import { apiClient } from './client';
import type { Schemas } from './types';

export type Call = Schemas['Call'];
export type CallOutcome = Call['outcome'];
export type DailyCallCounts = Schemas['DailyCallCounts'];

export interface CallFilter {
  outcome?: CallOutcome;
  number?: string;
}

export async function fetchCalls(
  params: CallFilter & { cursor?: string },
): Promise<Schemas['CallPage']> {
  const response = await apiClient.get<Schemas['CallPage']>('/calls', { params });
  return response.data;
}

/** Returns the last 7 days, oldest first. */
export async function fetchCallStatistics(): Promise<DailyCallCounts[]> {
  const response = await apiClient.get<Schemas['CallStatistics']>('/calls/statistics');
  return response.data.days;
}
