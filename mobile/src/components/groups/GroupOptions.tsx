import { useTranslation } from 'react-i18next';

import type { Group } from '../../api/groups';
import { useBlockEntry } from '../../hooks/blocks';
import { useGroups, useGroupsWithNumber } from '../../hooks/groups';
import { useRights } from '../../hooks/me';
import { QueryFallback } from '../QueryView';
import { Banner, Icon, IconTile, ListItem, ListSkeleton, RowGroup, Spinner } from '../ui';
import { GreetingPriorityNotice } from './GreetingPriorityNotice';
import { GroupTile } from './GroupTile';

interface GroupOptionsProps {
  number: string;
  /** The group to which `number` is being added. */
  pendingGroupId?: string;
  onSelect: (group: Group) => void;
  onCreate: () => void;
}

/** The groups to which `number` can be added, and those that already contain it. */
export function GroupOptions({ number, pendingGroupId, onSelect, onCreate }: GroupOptionsProps) {
  const { t } = useTranslation('groups');
  const { isPremium } = useRights();
  const groupsQuery = useGroups();
  const currentGroups = useGroupsWithNumber(number).data ?? [];
  const isBlocked = Boolean(useBlockEntry(number).data);

  if (groupsQuery.data === undefined) {
    return <QueryFallback query={groupsQuery} skeleton={<ListSkeleton rowCount={3} />} />;
  }
  const isSaving = pendingGroupId !== undefined;
  const containsNumber = (group: Group) => currentGroups.some(({ id }) => id === group.id);
  const groupsWithGreeting = groupsQuery.data.filter((group) => group.greeting_id !== null);
  const canGreetingsConflict =
    groupsWithGreeting.length > 1 && groupsWithGreeting.some(containsNumber);

  function renderGroup(group: Group) {
    const rowProps = { title: group.name, leading: <GroupTile group={group} size={36} /> };
    return containsNumber(group) ? (
      <ListItem
        key={group.id}
        {...rowProps}
        subtitle={t('alreadyMember')}
        trailing={<Icon name="check-circle" size={24} color="success" />}
      />
    ) : (
      <ListItem
        key={group.id}
        {...rowProps}
        subtitle={t('memberCount', { count: group.member_count })}
        trailing={
          group.id === pendingGroupId ? (
            <Spinner />
          ) : (
            <Icon name="plus-circle-outline" size={24} color="primary" />
          )
        }
        disabled={isSaving}
        onPress={() => onSelect(group)}
      />
    );
  }

  return (
    <>
      {isBlocked && <Banner icon="cancel" message={t('addToGroup.blocked')} />}
      <RowGroup>
        {groupsQuery.data.map(renderGroup)}
        <ListItem
          title={t('create.title')}
          titleColor="primary"
          leading={<IconTile icon="plus" size={36} />}
          disabled={isSaving}
          onPress={onCreate}
        />
      </RowGroup>
      {isPremium && canGreetingsConflict && <GreetingPriorityNotice />}
    </>
  );
}
