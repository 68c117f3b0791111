import { useCallback, useState } from 'react';

import type { Message } from '../api/messages';

/** Multiple selection over `messages`. `selectedIds` is null outside selection mode. */
export function useMessageSelection(messages: Message[]) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const selectedMessages = messages.filter(({ id }) => selectedIds?.has(id));

  const toggleMessage = useCallback(({ id }: Message) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(id)) {
        nextIds.add(id);
      }
      return nextIds;
    });
  }, []);

  return {
    selectedIds,
    selectedMessages,
    isActive: selectedIds !== null,
    isAllSelected: selectedMessages.length === messages.length,
    toggleMessage,
    selectAll: () => setSelectedIds(new Set(messages.map(({ id }) => id))),
    selectNone: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
  };
}

export type MessageSelection = ReturnType<typeof useMessageSelection>;
