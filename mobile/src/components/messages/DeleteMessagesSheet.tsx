import { useTranslation } from 'react-i18next';

import type { Message } from '../../api/messages';
import { useDeleteMessages } from '../../hooks/messages';
import { ConfirmSheet, showToast } from '../ui';

interface DeleteMessagesSheetProps {
  /** The sheet is visible while `messages` is not empty. */
  messages: Message[];
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteMessagesSheet({ messages, onClose, onDeleted }: DeleteMessagesSheetProps) {
  const { t } = useTranslation('messages');
  const deleteMessages = useDeleteMessages();
  const count = messages.length;

  function handleConfirm() {
    deleteMessages.mutate(messages, {
      onSuccess: () => {
        showToast(t('deletion.done', { count }), 'success');
        onDeleted?.();
      },
      onSettled: onClose,
    });
  }

  return (
    <ConfirmSheet
      visible={count > 0}
      title={t('deletion.title', { count })}
      description={t('deletion.description', { count })}
      confirmLabel={t('actions.delete')}
      loading={deleteMessages.isPending}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
