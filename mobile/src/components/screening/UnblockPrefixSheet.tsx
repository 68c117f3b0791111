import { useTranslation } from 'react-i18next';

import type { BlockedPrefix } from '../../api/blockedPrefixes';
import { useUnblockPrefix } from '../../hooks/blockedPrefixes';
import { formatPrefix } from '../../utils/phonePrefix';
import { ConfirmSheet, showToast } from '../ui';

interface UnblockPrefixSheetProps {
  entry: BlockedPrefix;
  onClose: () => void;
}

export function UnblockPrefixSheet({ entry, onClose }: UnblockPrefixSheetProps) {
  const { t } = useTranslation('screening', { keyPrefix: 'unblock' });
  const unblockPrefix = useUnblockPrefix();

  function handleUnblocked() {
    showToast(t('success'), 'success');
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      title={t('title', { prefix: formatPrefix(entry.prefix) })}
      description={t('description')}
      confirmLabel={t('confirm')}
      destructive={false}
      loading={unblockPrefix.isPending}
      onConfirm={() => unblockPrefix.mutate(entry.id, { onSuccess: handleUnblocked })}
      onClose={onClose}
    />
  );
}
