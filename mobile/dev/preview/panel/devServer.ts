import { useQuery } from '@tanstack/react-query';
import axios from 'axios';

import type { Schemas } from '../../../src/api/types';
import type { PushEvent } from '../../../src/services/types';

const POLL_INTERVAL_MS = 1500;

export interface TestAccount {
  email: string;
  password: string;
}

export interface SentPush {
  id: string;
  token: string;
  data: {
    kind: PushEvent['kind'];
    notification_id: string;
    title: string;
    body: string;
    message_id?: string;
  };
}

/** The response of `GET /dev/state`. Lists are ordered newest first. */
export interface DevState {
  accounts: TestAccount[];
  transcripts_scripted: boolean;
  transcription_fails: boolean;
  emails: { recipient: string; code: string }[];
  pushes: SentPush[];
}

export function useDevState() {
  return useQuery({
    queryKey: ['devState'],
    queryFn: async () => (await axios.get<DevState>('/dev/state')).data,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export async function createSession(account: TestAccount): Promise<string> {
  const response = await axios.post<Schemas['AccessToken']>('/auth/password', account);
  return response.data.access_token;
}

export async function fetchAccountEmail(accessToken: string): Promise<string> {
  const headers = { Authorization: `Bearer ${accessToken}` };
  const response = await axios.get<Schemas['Me']>('/me', { headers });
  return response.data.email;
}

/** Resolves to the action that the server chose for the call. */
export async function simulateCall(call: {
  email?: string;
  scenario: string;
  caller_number?: string;
}): Promise<string> {
  const response = await axios.post<{ action: string }>('/dev/calls', call);
  return response.data.action;
}

export async function setTranscriptionFails(fails: boolean): Promise<void> {
  await axios.put('/dev/transcription', { fails });
}

export function formatRequestError(error: Error): string {
  const isResponseError = axios.isAxiosError<Partial<Schemas['ErrorResponse']>>(error);
  return (isResponseError && error.response?.data.error?.message) || error.message;
}
