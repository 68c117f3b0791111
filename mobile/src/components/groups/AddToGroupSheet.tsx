import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '../../api/groups';
import { useAddMembers } from '../../hooks/groups';
import { useNumberCaller } from '../../hooks/useNumberCaller';
import { createContactMember } from '../../utils/groupMembers';
import { BottomSheet, showToast } from '../ui';
import { GroupNameSheet } from './GroupNameSheet';
import { GroupOptions } from './GroupOptions';

interface AddToGroupSheetProps {
  visible: boolean;
  /** In E.164. */
  number: string;
  onClose: () => void;
}

/** Adds `number` to an existing group, or to one that the user creates from the sheet. */
export function AddToGroupSheet({ visible, number, onClose }: AddToGroupSheetProps) {
  const { t } = useTranslation('groups', { keyPrefix: 'addToGroup' });
  const { name, displayName } = useNumberCaller(number);
  const addMembers = useAddMembers();
  const [isCreatingGroup, setIsCreatingGroup] = useState(false);

  function addToGroup(group: Group) {
    addMembers.mutate(
      { groupId: group.id, members: [createContactMember(number, name)] },
      {
        onSuccess: () => {
          showToast(t('success', { groupName: group.name }), 'success');
          onClose();
        },
      },
    );
  }

  return (
    <>
      <BottomSheet
        visible={visible}
        title={t('title')}
        description={t('description', { name: displayName })}
        onClose={onClose}
      >
        <GroupOptions
          number={number}
          pendingGroupId={addMembers.isPending ? addMembers.variables.groupId : undefined}
          onSelect={addToGroup}
          onCreate={() => setIsCreatingGroup(true)}
        />
      </BottomSheet>
      <GroupNameSheet
        visible={isCreatingGroup}
        onSaved={addToGroup}
        onClose={() => setIsCreatingGroup(false)}
      />
    </>
  );
}
