import { useTranslation } from 'react-i18next';

import type { GroupMember } from '../../api/groups';
import { useRemoveMember } from '../../hooks/groups';
import { useNumberCaller } from '../../hooks/useNumberCaller';
import { ConfirmSheet, showToast } from '../ui';

interface RemoveMemberSheetProps {
  member: GroupMember;
  onClose: () => void;
}

export function RemoveMemberSheet({ member, onClose }: RemoveMemberSheetProps) {
  const { t } = useTranslation('groups', { keyPrefix: 'removeMember' });
  const { displayName } = useNumberCaller(member.number_e164, member.label);
  const removeMember = useRemoveMember();

  function handleRemoved() {
    showToast(t('success'), 'success');
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      title={t('title', { name: displayName })}
      description={t('description')}
      confirmLabel={t('confirm')}
      loading={removeMember.isPending}
      onConfirm={() => removeMember.mutate(member, { onSuccess: handleRemoved })}
      onClose={onClose}
    />
  );
}
