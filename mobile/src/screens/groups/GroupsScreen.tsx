import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '../../api/groups';
import { AddressBookAccess } from '../../components/contacts/AddressBookAccess';
import { ExpiredBanner } from '../../components/ExpiredBanner';
import { GroupNameSheet } from '../../components/groups/GroupNameSheet';
import { GroupTile } from '../../components/groups/GroupTile';
import { NoteCard } from '../../components/NoteCard';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryView';
import { RowList } from '../../components/RowList';
import {
  EmptyState,
  IconButton,
  ListItem,
  ListSkeleton,
  Screen,
  ScreenHeader,
  SectionTitle,
} from '../../components/ui';
import { useGroups } from '../../hooks/groups';
import { useRights } from '../../hooks/me';
import type { ScreenProps } from '../../navigation/types';

export function GroupsScreen({ navigation }: ScreenProps<'Groups'>) {
  const { t } = useTranslation('groups');
  const { isActive, isPremium } = useRights();
  const query = useGroups();
  const groups = query.data ?? [];
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  const openNameSheet = () => setIsNameSheetOpen(true);
  const openGroup = (group: Group) => navigation.navigate('GroupDetail', { groupId: group.id });

  function renderGroup(group: Group) {
    const memberCount = t('memberCount', { count: group.member_count });
    const playsGreeting = isPremium && group.greeting_id !== null;
    return (
      <ListItem
        chevron
        title={group.name}
        subtitle={playsGreeting ? `${memberCount} · ${t('list.hasGreeting')}` : memberCount}
        leading={<GroupTile group={group} />}
        onPress={() => openGroup(group)}
      />
    );
  }

  const listHeader = (
    <>
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <ExpiredBanner message={t('expired')} />
      {groups.length > 0 && isActive && (
        <NoteCard
          icon="account-heart-outline"
          title={t('list.summaryTitle')}
          description={t('list.summaryDescription')}
        />
      )}
      {groups.length > 0 && <SectionTitle title={t('list.section')} />}
    </>
  );
  const emptyState = (
    <EmptyState
      icon="account-multiple-outline"
      title={t('empty.title')}
      description={t('list.summaryDescription')}
      action={isActive ? { label: t('empty.action'), onPress: openNameSheet } : undefined}
    />
  );

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          title={t('title')}
          onBack={navigation.goBack}
          actions={
            isActive && <IconButton icon="plus" label={t('create.title')} onPress={openNameSheet} />
          }
        />
      }
    >
      <RowList
        data={groups}
        keyExtractor={(group) => group.id}
        renderRow={renderGroup}
        header={listHeader}
        ListEmptyComponent={
          query.data ? (
            emptyState
          ) : (
            <QueryFallback query={query} skeleton={<ListSkeleton withCard />} />
          )
        }
        footer={<AddressBookAccess />}
        onRefresh={query.refetch}
      />
      <GroupNameSheet
        visible={isNameSheetOpen}
        onSaved={openGroup}
        onClose={() => setIsNameSheetOpen(false)}
      />
    </Screen>
  );
}
