import { useTranslation } from 'react-i18next';

import { AddMembersButton } from '../../components/groups/AddMembersButton';
import { GroupMenu } from '../../components/groups/GroupMenu';
import { MemberList } from '../../components/groups/MemberList';
import { QueryFallback } from '../../components/QueryView';
import { EmptyState, ListSkeleton, Screen, ScreenHeader } from '../../components/ui';
import { useGroups } from '../../hooks/groups';
import { useRights } from '../../hooks/me';
import type { ScreenProps } from '../../navigation/types';

export function GroupDetailScreen({ navigation, route }: ScreenProps<'GroupDetail'>) {
  const { t } = useTranslation('groups');
  const { isActive } = useRights();
  const query = useGroups();
  const group = query.data?.find(({ id }) => id === route.params.groupId);

  const header = (
    <ScreenHeader
      title={t('detail.title')}
      onBack={navigation.goBack}
      actions={group && isActive && <GroupMenu group={group} onDeleted={navigation.goBack} />}
    />
  );

  if (group) {
    return (
      <Screen
        scrollable={false}
        header={header}
        footer={isActive && <AddMembersButton groupId={group.id} />}
      >
        <MemberList group={group} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {query.data ? (
        <EmptyState
          icon="account-multiple-remove-outline"
          tone="neutral"
          title={t('missing.title')}
          description={t('missing.description')}
          action={{ label: t('missing.action'), onPress: navigation.goBack }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<ListSkeleton />} />
      )}
    </Screen>
  );
}
