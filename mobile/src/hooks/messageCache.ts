import type { QueryClient } from '@tanstack/react-query';

import type { Message } from '../api/messages';
import { flattenPages, type Pages } from './usePaginatedList';

export type MessageFilter = 'all' | 'unread';

export const messageKeys = {
  lists: ['messages', 'list'],
  list: (filter: MessageFilter) => ['messages', 'list', filter],
  search: (parameters: object) => ['messages', 'list', 'search', parameters],
  detail: (messageId: string) => ['messages', 'detail', messageId],
  callers: ['messages', 'callers'],
};

/** Returns each message of the cached lists once, newest first. */
export function getCachedMessages(queryClient: QueryClient): Message[] {
  const messages = queryClient
    .getQueriesData<Pages<Message>>({ queryKey: messageKeys.lists })
    .flatMap(([, data]) => flattenPages(data));
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  return [...messagesById.values()].sort(
    (first, second) => Date.parse(second.started_at) - Date.parse(first.started_at),
  );
}

export function updateCachedLists(
  queryClient: QueryClient,
  updateItems: (messages: Message[]) => Message[],
): void {
  queryClient.setQueriesData<Pages<Message>>(
    { queryKey: messageKeys.lists },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
      },
  );
}
