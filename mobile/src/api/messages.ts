import { hasErrorCode } from './ApiError';
import { apiClient, fetchAudio } from './client';
import type { Schemas } from './types';

export type CallerNumbers = Schemas['CallerNumbers'];
export type Message = Schemas['Message'];
export type MessageDetail = Schemas['MessageDetail'];
export type MessagePage = Schemas['MessagePage'];

export const MAX_SEARCH_QUERY_LENGTH = 100;
export const MAX_SEARCH_NUMBER_COUNT = 100;
export const MAX_SELECTION_SIZE = 10_000;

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

/** Resolves to null for a deleted message, so that its cached copy is replaced. */
export async function fetchMessage(messageId: string): Promise<MessageDetail | null> {
  try {
    const response = await apiClient.get<MessageDetail>(`/messages/${messageId}`);
    return response.data;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return null;
    }
    throw error;
  }
}

export function fetchMessageAudio(messageId: string): Promise<ArrayBuffer> {
  return fetchAudio(`/messages/${messageId}/audio`);
}

/** The name of the message's file in `AudioCache`. */
export function getAudioFileName(messageId: string): string {
  return `message-${messageId}.m4a`;
}

/** Returns the message id, or undefined for another kind of file. */
export function parseAudioFileName(fileName: string): string | undefined {
  return fileName.match(/^message-(.+)\.m4a$/)?.[1];
}

/** Returns those of `ids` that the server no longer has. */
export async function fetchMissingMessageIds(ids: string[]): Promise<string[]> {
  const response = await apiClient.post<Schemas['MissingMessages']>('/messages/find-missing', {
    ids,
  });
  return response.data.ids;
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
