import { useTranslation } from 'react-i18next';

import { MessageSkeleton } from '../../components/detail/MessageSkeleton';
import { MessageView } from '../../components/detail/MessageView';
import { QueryFallback } from '../../components/QueryView';
import { EmptyState, Screen, ScreenHeader } from '../../components/ui';
import { useOpenedMessage } from '../../hooks/useOpenedMessage';
import type { ScreenProps } from '../../navigation/types';

export function MessageDetailScreen({ navigation, route }: ScreenProps<'MessageDetail'>) {
  const { t } = useTranslation('detail', { keyPrefix: 'missing' });
  const { query, isMissing } = useOpenedMessage(route.params.messageId);

  if (query.data && !isMissing) {
    return <MessageView message={query.data} updatedAt={query.dataUpdatedAt} />;
  }
  return (
    <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
      {isMissing ? (
        <EmptyState
          icon="message-off-outline"
          tone="neutral"
          title={t('title')}
          description={t('description')}
          action={{
            label: t('action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Messages' }, { pop: true }),
          }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<MessageSkeleton />} />
      )}
    </Screen>
  );
}
