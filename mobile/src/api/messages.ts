import { apiClient, fetchAudio } from './client';
import type { Schemas } from './types';

export type CallerNumbers = Schemas['CallerNumbers'];
export type Message = Schemas['Message'];
export type MessageDetail = Schemas['MessageDetail'];
export type MessagePage = Schemas['MessagePage'];

export const MAX_SEARCH_QUERY_LENGTH = 100;
export const MAX_SEARCH_NUMBER_COUNT = 100;

interface MessageParameters {
  cursor?: string;
  unread?: boolean;
  query?: string;
  /** Messages from these numbers match in addition to those that match `query`. */
  number?: string[];
}

export async function fetchMessages(params: MessageParameters): Promise<MessagePage> {
  const response = await apiClient.get<MessagePage>('/messages', {
    params,
    // Repeats `number` without brackets.
    paramsSerializer: { indexes: null },
  });
  return response.data;
}

export async function fetchMessage(messageId: string): Promise<MessageDetail> {
  const response = await apiClient.get<MessageDetail>(`/messages/${messageId}`);
  return response.data;
}

export function fetchMessageAudio(messageId: string): Promise<ArrayBuffer> {
  return fetchAudio(`/messages/${messageId}/audio`);
}

/** The name of the message's file in `AudioCache`. */
export function getAudioFileName(message: Message): string {
  return `${message.audio_key}.m4a`;
}

/** Returns every number that has left a message, and the labels of those that are in a group. */
export async function fetchCallerNumbers(): Promise<CallerNumbers> {
  const response = await apiClient.get<CallerNumbers>('/callers');
  return response.data;
}

export async function updateReadState(update: Schemas['MessageBulkUpdate']): Promise<void> {
  await apiClient.post('/messages/bulk-update', update);
}

export async function deleteMessages(ids: string[]): Promise<void> {
  if (ids.length === 1) {
    await apiClient.delete(`/messages/${ids[0]}`);
  } else {
    await apiClient.post('/messages/bulk-delete', { ids });
  }
}
