import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '../../api/groups';
import { useGroups } from '../../hooks/groups';
import { GroupNameSheet } from '../groups/GroupNameSheet';
import { GroupTile } from '../groups/GroupTile';
import { QueryView } from '../QueryView';
import { BottomSheet, IconTile, ListItem, ListSkeleton, RowGroup } from '../ui';

interface GroupChoiceSheetProps {
  visible: boolean;
  onClose: () => void;
}

/** Opens the editor for a group that has no greeting yet, or for a new group. */
export function GroupChoiceSheet({ visible, onClose }: GroupChoiceSheetProps) {
  const { t } = useTranslation(['greetings', 'groups']);
  const navigation = useNavigation();
  const groupsQuery = useGroups();
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);

  function openEditor(group: Group) {
    onClose();
    navigation.navigate('GreetingEditor', { kind: 'group', targetGroupId: group.id });
  }

  function openNameSheet() {
    onClose();
    setIsNameSheetOpen(true);
  }

  function renderGroup(group: Group) {
    return (
      <ListItem
        key={group.id}
        title={group.name}
        subtitle={t('groups:memberCount', { count: group.member_count })}
        leading={<GroupTile group={group} size={36} />}
        onPress={() => openEditor(group)}
      />
    );
  }

  return (
    <>
      <BottomSheet visible={visible} title={t('add.group.title')} onClose={onClose}>
        <QueryView query={groupsQuery} skeleton={<ListSkeleton rowCount={2} />}>
          {(groups) => (
            <RowGroup>
              {groups.filter((group) => group.greeting_id === null).map(renderGroup)}
              <ListItem
                title={t('add.group.create')}
                titleColor="primary"
                subtitle={t('add.group.createHint')}
                leading={<IconTile icon="plus" size={36} />}
                onPress={openNameSheet}
              />
            </RowGroup>
          )}
        </QueryView>
      </BottomSheet>
      <GroupNameSheet
        visible={isNameSheetOpen}
        onSaved={openEditor}
        onClose={() => setIsNameSheetOpen(false)}
      />
    </>
  );
}
