import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Message } from '../../api/messages';
import { useUpdateReadState } from '../../hooks/messages';
import { useServices } from '../../services/context';
import { SwipeableRow } from '../ui';
import { MessageCard } from './MessageCard';

interface MessageRowProps {
  message: Message;
  now: number;
  isReadOnly: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggleSelection: (message: Message) => void;
  onDelete: (messages: Message[]) => void;
}

/** A `MessageCard` with its swipe, long-press and screen-reader actions. */
function UnmemoizedMessageRow({
  message,
  now,
  isReadOnly,
  isSelected,
  onToggleSelection,
  onDelete,
}: MessageRowProps) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const { haptics } = useServices();
  const updateReadState = useUpdateReadState();

  const openMessage = () => navigation.navigate('MessageDetail', { messageId: message.id });
  const toggleReadState = () => updateReadState.mutate({ ids: [message.id], read: !message.read });
  const requestDeletion = () => onDelete([message]);

  function startSelection() {
    haptics.trigger('selection');
    onToggleSelection(message);
  }

  if (isSelected !== undefined) {
    return (
      <MessageCard
        message={message}
        now={now}
        isSelected={isSelected}
        onPress={() => onToggleSelection(message)}
      />
    );
  }
  if (isReadOnly) {
    return <MessageCard message={message} now={now} onPress={openMessage} />;
  }
  const actionHandlers: Record<string, () => void> = { toggleReadState, requestDeletion };

  return (
    <SwipeableRow
      leftAction={{
        label: t(message.read ? 'actions.unread' : 'actions.read'),
        icon: message.read ? 'message-badge-outline' : 'message-check-outline',
        color: 'primary',
        onTrigger: toggleReadState,
      }}
      rightAction={{
        label: t('actions.delete'),
        icon: 'trash-can-outline',
        color: 'danger',
        onTrigger: requestDeletion,
      }}
    >
      <MessageCard
        message={message}
        now={now}
        onPress={openMessage}
        onLongPress={startSelection}
        accessibilityActions={[
          {
            name: 'toggleReadState',
            label: t(message.read ? 'actions.markUnread' : 'actions.markRead', { count: 1 }),
          },
          { name: 'requestDeletion', label: t('actions.delete') },
        ]}
        onAccessibilityAction={(event) => actionHandlers[event.nativeEvent.actionName]?.()}
      />
    </SwipeableRow>
  );
}

export const MessageRow = memo(UnmemoizedMessageRow);
