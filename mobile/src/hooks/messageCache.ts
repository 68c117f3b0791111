import type { QueryClient } from '@tanstack/react-query';

import type { Call } from '../api/calls';
import { getAudioFileName, parseAudioFileName, type Message } from '../api/messages';
import type { AudioCache } from '../services/types';
import { CALL_LISTS_KEY } from './calls';
import { getCachedItems, updateCachedItems } from './usePaginatedList';

export type MessageFilter = 'all' | 'unread';

export const messageKeys = {
  lists: ['messages', 'list'],
  list: (filter: MessageFilter) => ['messages', 'list', filter],
  search: (parameters: object) => ['messages', 'list', 'search', parameters],
  details: ['messages', 'detail'],
  detail: (messageId: string) => ['messages', 'detail', messageId],
  callers: ['messages', 'callers'],
  deletionSync: ['messages', 'deletionSync'],
};

/** Returns each message of the cached lists once, newest first. */
export function getCachedMessages(queryClient: QueryClient): Message[] {
  const messages = getCachedItems<Message>(queryClient, messageKeys.lists);
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  return [...messagesById.values()].sort(
    (first, second) => Date.parse(second.started_at) - Date.parse(first.started_at),
  );
}

/** Returns the id of each message whose audio or transcript is on the device. */
export async function listCachedMessageIds(
  queryClient: QueryClient,
  audioCache: AudioCache,
): Promise<string[]> {
  const fileNames = await audioCache.listFiles();
  const details = queryClient.getQueriesData({ queryKey: messageKeys.details });
  const ids = new Set([
    ...fileNames.map(parseAudioFileName),
    ...details.map(([queryKey]) => String(queryKey.at(-1))),
    ...getCachedItems<Message>(queryClient, messageKeys.lists).map((message) => message.id),
    ...getCachedItems<Call>(queryClient, CALL_LISTS_KEY).map((call) => call.message?.id),
  ]);
  return [...ids].filter((id) => id !== undefined);
}

/** Removes the messages' audio and list items, and each detail that is not on screen. */
export async function removeCachedMessages(
  queryClient: QueryClient,
  audioCache: AudioCache,
  ids: string[],
): Promise<void> {
  // A file that cannot be removed now is listed again by `listCachedMessageIds`.
  await Promise.allSettled(ids.map((id) => audioCache.removeFile(getAudioFileName(id))));
  const removedIds = new Set(ids);
  updateCachedItems<Message>(queryClient, messageKeys.lists, (messages) =>
    messages.filter(({ id }) => !removedIds.has(id)),
  );
  updateCachedItems<Call>(queryClient, CALL_LISTS_KEY, (calls) =>
    calls.map((call) =>
      call.message && removedIds.has(call.message.id) ? { ...call, message: null } : call,
    ),
  );
  for (const id of ids) {
    queryClient.removeQueries({ queryKey: messageKeys.detail(id), type: 'inactive' });
  }
}
