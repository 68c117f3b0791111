import type { Recording } from '../services/types';
import { apiClient, AUDIO_TIMEOUT_MS, fetchAudio } from './client';
import type { Schemas } from './types';

export type Greeting = Schemas['Greeting'];
export type GreetingKind = Greeting['kind'];
export type GreetingText = Schemas['GreetingText'];
export type SystemGreeting = Schemas['SystemGreeting'];

export const MAX_GREETING_DURATION_MS = 60_000;
export const MAX_GREETING_TEXT_LENGTH = 500;

/** The callers that a greeting is for. */
export interface GreetingTarget {
  kind: GreetingKind;
  /** Set when `kind` is `group`. */
  targetGroupId?: string;
  /** E.164. Set when `kind` is `caller`. */
  targetNumber?: string;
}

export type GreetingDraft =
  { source: 'recorded'; recording: Recording } | { source: 'synthetic'; text: GreetingText };

/** The first page holds all of an account's greetings, newest first. */
export async function fetchGreetings(): Promise<Greeting[]> {
  const response = await apiClient.get<Schemas['GreetingPage']>('/greetings');
  return response.data.items;
}

export async function fetchSystemGreeting(): Promise<SystemGreeting> {
  const response = await apiClient.get<SystemGreeting>('/greetings/system');
  return response.data;
}

export function fetchGreetingAudio(greetingId: string): Promise<ArrayBuffer> {
  return fetchAudio(`/greetings/${greetingId}/audio`);
}

export function fetchSystemGreetingAudio(): Promise<ArrayBuffer> {
  return fetchAudio('/greetings/system/audio');
}

export function fetchPreviewAudio(text: GreetingText): Promise<ArrayBuffer> {
  return fetchAudio('/greetings/preview', { method: 'POST', data: text });
}

/** The name of the greeting's file in `AudioCache`. */
export function getGreetingFileName(greeting: Greeting | SystemGreeting): string {
  return `${greeting.audio_key}.wav`;
}

function uploadDraft(greetingId: string, draft: GreetingDraft) {
  if (draft.source === 'synthetic') {
    return apiClient.put<Greeting>(`/greetings/${greetingId}/text`, draft.text, {
      timeout: AUDIO_TIMEOUT_MS,
    });
  }
  return apiClient.put<Greeting>(`/greetings/${greetingId}/audio`, draft.recording.content, {
    headers: { 'Content-Type': draft.recording.contentType },
    timeout: AUDIO_TIMEOUT_MS,
  });
}

/** The previous greeting for `target` stays in service if either request fails. */
export async function saveGreeting(
  target: GreetingTarget,
  draft: GreetingDraft,
): Promise<Greeting> {
  const { data: rule } = await apiClient.post<Schemas['GreetingRule']>('/greetings', {
    kind: target.kind,
    target_group_id: target.targetGroupId,
    target_number: target.targetNumber,
  } satisfies Schemas['GreetingTarget']);
  const response = await uploadDraft(rule.id, draft);
  return response.data;
}

export async function deleteGreeting(greetingId: string): Promise<void> {
  await apiClient.delete(`/greetings/${greetingId}`);
}
