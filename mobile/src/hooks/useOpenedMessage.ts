import { useEffect } from 'react';

import { useIsOnline } from '../store/connection';
import { useMessage, useUpdateReadState } from './messages';

/** Loads the message on screen and marks it as read as soon as the server is reachable. */
export function useOpenedMessage(messageId: string) {
  const isOnline = useIsOnline();
  const query = useMessage(messageId);
  const { mutate: updateReadState } = useUpdateReadState({ showErrorToast: false });
  const shouldMarkRead = isOnline && query.data?.read === false;

  useEffect(() => {
    if (shouldMarkRead) {
      updateReadState({ ids: [messageId], read: true });
    }
  }, [messageId, shouldMarkRead, updateReadState]);

  return { query, isMissing: query.data === null };
}
