import { useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchMissingMessageIds, MAX_SELECTION_SIZE } from '../api/messages';
import { useServices } from '../services/context';
import { listCachedMessageIds, messageKeys, removeCachedMessages } from './messageCache';

/**
 * Removes the audio and the transcripts of messages that another phone deleted. As a query of
 * `messages`, it runs at launch, on a socket event, on foreground and on reconnection.
 */
export function useMessageDeletionSync(): void {
  const queryClient = useQueryClient();
  const { audioCache } = useServices();

  async function removeDeletedMessages(): Promise<null> {
    const cachedIds = await listCachedMessageIds(queryClient, audioCache);
    if (cachedIds.length === 0) {
      return null;
    }
    const deletedIds = await fetchMissingMessageIds(cachedIds.slice(0, MAX_SELECTION_SIZE));
    if (deletedIds.length > 0) {
      await removeCachedMessages(queryClient, audioCache, deletedIds);
    }
    return null;
  }

  useQuery({
    queryKey: messageKeys.deletionSync,
    queryFn: removeDeletedMessages,
    meta: { persist: false },
  });
}
