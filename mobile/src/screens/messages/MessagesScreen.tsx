import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useLayoutEffect, useState } from 'react';

import type { Message } from '../../api/messages';
import { invalidateResources } from '../../api/resources';
import { DayList } from '../../components/DayList';
import { AccountBanners } from '../../components/messages/AccountBanners';
import { DeleteMessagesSheet } from '../../components/messages/DeleteMessagesSheet';
import { MessageFilters } from '../../components/messages/MessageFilters';
import { MessageListSkeleton } from '../../components/messages/MessageListSkeleton';
import { MessageRow } from '../../components/messages/MessageRow';
import { MessagesEmptyState } from '../../components/messages/MessagesEmptyState';
import { MessagesHeader } from '../../components/messages/MessagesHeader';
import { SelectionActions } from '../../components/messages/SelectionActions';
import { SummaryCard } from '../../components/messages/SummaryCard';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen, useAndroidBack } from '../../components/ui';
import { useRights } from '../../hooks/me';
import type { MessageFilter } from '../../hooks/messageCache';
import { useMessageList } from '../../hooks/messages';
import { useMessageSelection } from '../../hooks/useMessageSelection';
import type { TabParamList } from '../../navigation/types';

export function MessagesScreen({ navigation }: BottomTabScreenProps<TabParamList, 'Messages'>) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isReadOnly = !useRights().isActive;
  const [filter, setFilter] = useState<MessageFilter>('all');
  const [messagesToDelete, setMessagesToDelete] = useState<Message[]>([]);
  const list = useMessageList(filter);
  const selection = useMessageSelection(list.items);
  const hasMessages = list.items.length > 0;
  const isInboxEmpty = filter === 'all' && list.isEmpty;
  const canStartSelection = hasMessages && !isReadOnly && !selection.isActive;

  useAndroidBack(selection.isActive && isFocused, selection.endSelection);

  // The selection's actions replace the tab bar.
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: selection.isActive ? 'none' : 'flex' } });
  }, [navigation, selection.isActive]);

  return (
    <Screen
      scrollable={false}
      header={<MessagesHeader selection={selection} />}
      footer={
        selection.isActive && (
          <SelectionActions selection={selection} onDelete={setMessagesToDelete} />
        )
      }
    >
      <DayList
        list={list}
        layout="cards"
        header={
          <>
            <OfflineBanner updatedAt={list.query.dataUpdatedAt} />
            <SummaryCard />
            <AccountBanners hasMessages={hasMessages} />
            {!isInboxEmpty && (
              <MessageFilters
                filter={filter}
                onChange={setFilter}
                onStartSelection={canStartSelection ? selection.selectNone : undefined}
              />
            )}
          </>
        }
        renderRow={(message, now) => (
          <MessageRow
            message={message}
            now={now}
            isReadOnly={isReadOnly}
            isSelected={selection.selectedIds?.has(message.id)}
            onToggleSelection={selection.toggleMessage}
            onDelete={setMessagesToDelete}
          />
        )}
        skeleton={<MessageListSkeleton />}
        emptyState={<MessagesEmptyState filter={filter} onShowAll={() => setFilter('all')} />}
        onRefresh={() => invalidateResources(queryClient, ['messages', 'me'])}
      />
      <DeleteMessagesSheet
        messages={messagesToDelete}
        onClose={() => setMessagesToDelete([])}
        onDeleted={selection.endSelection}
      />
    </Screen>
  );
}
