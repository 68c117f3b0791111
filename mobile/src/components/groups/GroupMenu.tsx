import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '../../api/groups';
import { useDeleteGroup } from '../../hooks/groups';
import { ActionSheet, Banner, ConfirmSheet, IconButton, showToast } from '../ui';
import { GroupNameSheet } from './GroupNameSheet';

interface GroupMenuProps {
  group: Group;
  onDeleted: () => void;
}

/** The header button that renames or deletes `group`. */
export function GroupMenu({ group, onDeleted }: GroupMenuProps) {
  const { t } = useTranslation(['groups', 'common']);
  const deleteGroup = useDeleteGroup();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function handleDeleted() {
    showToast(t('delete.success'), 'success');
    closeSheet();
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('detail.menu')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={group.name}
        actions={[
          {
            label: t('rename.title'),
            icon: 'pencil-outline',
            onPress: () => setOpenSheet('rename'),
          },
          {
            label: t('delete.action'),
            icon: 'trash-can-outline',
            tone: 'danger',
            onPress: () => setOpenSheet('delete'),
          },
        ]}
        onClose={closeSheet}
      />
      <GroupNameSheet
        visible={openSheet === 'rename'}
        group={group}
        onSaved={() => showToast(t('rename.success'), 'success')}
        onClose={closeSheet}
      />
      <ConfirmSheet
        visible={openSheet === 'delete'}
        title={t('delete.title', { groupName: group.name })}
        description={t('delete.description')}
        confirmLabel={t('common:delete')}
        loading={deleteGroup.isPending}
        onConfirm={() => deleteGroup.mutate(group.id, { onSuccess: handleDeleted })}
        onClose={closeSheet}
      >
        {group.greeting_id !== null && (
          <Banner icon="microphone-off" message={t('delete.greetingWarning')} />
        )}
      </ConfirmSheet>
    </>
  );
}
