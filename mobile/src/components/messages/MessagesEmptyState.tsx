import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MessageFilter } from '../../hooks/messageCache';
import { EmptyState } from '../ui';

interface MessagesEmptyStateProps {
  filter: MessageFilter;
  onShowAll: () => void;
}

export function MessagesEmptyState({ filter, onShowAll }: MessagesEmptyStateProps) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();

  if (filter === 'unread') {
    return (
      <EmptyState
        icon="check-all"
        tone="success"
        title={t('emptyUnread.title')}
        description={t('emptyUnread.description')}
        action={{ label: t('emptyUnread.action'), onPress: onShowAll }}
      />
    );
  }
  return (
    <EmptyState
      icon="voicemail"
      title={t('empty.title')}
      description={t('empty.description')}
      action={{
        label: t('empty.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Greetings' }),
      }}
    />
  );
}
