import { useEffect } from 'react';

import { hasErrorCode } from '../api/ApiError';
import { getAudioFileName } from '../api/messages';
import { useServices } from '../services/context';
import { useIsOnline } from '../store/connection';
import { useMessage, useUpdateReadState } from './messages';

/** Loads the message on screen and marks it as read as soon as the server is reachable. */
export function useOpenedMessage(messageId: string) {
  const { audioCache, crashReporter } = useServices();
  const isOnline = useIsOnline();
  const query = useMessage(messageId);
  const { mutate: updateReadState } = useUpdateReadState({ showErrorToast: false });
  // `query.data` keeps the cached copy of a message that another device has deleted.
  const isMissing = hasErrorCode(query.error, 'not_found');
  const shouldMarkRead = isOnline && query.data?.read === false;
  const obsoleteFileName = isMissing && query.data ? getAudioFileName(query.data) : null;

  useEffect(() => {
    if (shouldMarkRead) {
      updateReadState({ ids: [messageId], read: true });
    }
  }, [messageId, shouldMarkRead, updateReadState]);

  useEffect(() => {
    if (obsoleteFileName !== null) {
      audioCache
        .removeFile(obsoleteFileName)
        .catch((error: Error) => crashReporter.recordError(error));
    }
  }, [audioCache, crashReporter, obsoleteFileName]);

  return { query, isMissing };
}
