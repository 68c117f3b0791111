import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  deleteMessages,
  fetchMessage,
  fetchMessages,
  updateReadState,
  type Message,
  type MessageDetail,
} from '../api/messages';
import { invalidateResources } from '../api/resources';
import { useServices } from '../services/context';
import {
  getCachedMessages,
  messageKeys,
  removeCachedMessages,
  type MessageFilter,
} from './messageCache';
import { updateCachedItems, usePaginatedList } from './usePaginatedList';

/** `me` holds the unread count, and a call embeds its message. */
const AFFECTED_RESOURCES = ['messages', 'calls', 'me'] as const;

export function useMessageList(filter: MessageFilter) {
  return usePaginatedList<Message>({
    queryKey: messageKeys.list(filter),
    queryFn: ({ pageParam }) => fetchMessages({ cursor: pageParam, unread: filter === 'unread' }),
  });
}

/** Starts from the message's list item, with empty `waveform` and `words`, when one is cached. */
export function useMessage(messageId: string) {
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: messageKeys.detail(messageId),
    queryFn: () => fetchMessage(messageId),
    refetchOnMount: 'always',
    initialDataUpdatedAt: () => queryClient.getQueryState(messageKeys.list('all'))?.dataUpdatedAt,
    initialData: (): MessageDetail | undefined => {
      const message = getCachedMessages(queryClient).find(({ id }) => id === messageId);
      return message && { ...message, waveform: [], words: [] };
    },
  });
}

/** Pass `showErrorToast: false` for an update that the user did not ask for. */
export function useUpdateReadState({ showErrorToast = true } = {}) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: updateReadState,
    meta: { showErrorToast },
    onSuccess: (_result, { ids, read }) => {
      const updatedIds = new Set(ids);
      updateCachedItems<Message>(queryClient, messageKeys.lists, (messages) =>
        messages.map((message) => (updatedIds.has(message.id) ? { ...message, read } : message)),
      );
      for (const id of ids) {
        queryClient.setQueryData<MessageDetail>(
          messageKeys.detail(id),
          (message) => message && { ...message, read },
        );
      }
      invalidateResources(queryClient, AFFECTED_RESOURCES);
    },
  });
}

export function useDeleteMessages() {
  const queryClient = useQueryClient();
  const { audioCache } = useServices();

  return useMutation({
    mutationFn: (messages: Message[]) => deleteMessages(messages.map(({ id }) => id)),
    onSuccess: async (_result, messages) => {
      const ids = messages.map(({ id }) => id);
      await removeCachedMessages(queryClient, audioCache, ids);
      // A refetch of the open message would report it as missing while its screen closes.
      for (const id of ids) {
        queryClient.removeQueries({ queryKey: messageKeys.detail(id) });
      }
      invalidateResources(queryClient, AFFECTED_RESOURCES);
    },
  });
}
