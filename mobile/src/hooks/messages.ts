import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  deleteMessages,
  fetchMessage,
  fetchMessages,
  getAudioFileName,
  updateReadState,
  type Message,
  type MessageDetail,
} from '../api/messages';
import { invalidateResources } from '../api/resources';
import { useServices } from '../services/context';
import {
  getCachedMessages,
  messageKeys,
  updateCachedLists,
  type MessageFilter,
} from './messageCache';
import { getInitialSubset, usePaginatedList } from './usePaginatedList';

/** `me` holds the unread count, and a call embeds its message. */
const AFFECTED_RESOURCES = ['messages', 'calls', 'me'] as const;

export function useMessageList(filter: MessageFilter) {
  const queryClient = useQueryClient();
  const unread = filter === 'unread';

  return usePaginatedList<Message>({
    queryKey: messageKeys.list(filter),
    queryFn: ({ pageParam }) => fetchMessages({ cursor: pageParam, unread }),
    ...(unread &&
      getInitialSubset<Message>(queryClient, messageKeys.list('all'), (message) => !message.read)),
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
      updateCachedLists(queryClient, (messages) =>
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
      // The messages are gone from the server, so a file error must not report a failed deletion.
      await Promise.allSettled(
        messages.map((message) => audioCache.removeFile(getAudioFileName(message))),
      );
      const deletedIds = new Set(messages.map(({ id }) => id));
      updateCachedLists(queryClient, (items) => items.filter(({ id }) => !deletedIds.has(id)));
      for (const id of deletedIds) {
        queryClient.removeQueries({ queryKey: messageKeys.detail(id) });
      }
      invalidateResources(queryClient, AFFECTED_RESOURCES);
    },
  });
}
