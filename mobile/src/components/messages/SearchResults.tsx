import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMessageSearch } from '../../hooks/useMessageSearch';
import { useIsOnline } from '../../store/connection';
import { DayList } from '../DayList';
import { Banner, EmptyState } from '../ui';
import { MessageCard } from './MessageCard';
import { MessageListSkeleton } from './MessageListSkeleton';

export function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const list = useMessageSearch(query);

  return (
    <DayList
      list={list}
      layout="cards"
      header={!isOnline && <Banner icon="cloud-off-outline" message={t('search.offline')} />}
      renderRow={(message, now) => (
        <MessageCard
          message={message}
          now={now}
          onPress={() => navigation.navigate('MessageDetail', { messageId: message.id })}
        />
      )}
      skeleton={<MessageListSkeleton />}
      emptyState={
        <EmptyState
          icon="magnify-close"
          tone="neutral"
          title={t('search.emptyTitle')}
          description={t('search.emptyDescription', { query })}
        />
      }
    />
  );
}
