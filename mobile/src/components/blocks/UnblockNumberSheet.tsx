import { useTranslation } from 'react-i18next';

import type { BlockEntry } from '../../api/blocks';
import { useUnblockNumber } from '../../hooks/blocks';
import { ConfirmSheet, RowGroup, showToast } from '../ui';
import { BlockEntryRow } from './BlockEntryRow';

interface UnblockNumberSheetProps {
  entry: BlockEntry;
  onClose: () => void;
}

export function UnblockNumberSheet({ entry, onClose }: UnblockNumberSheetProps) {
  const { t } = useTranslation('blocks', { keyPrefix: 'unblock' });
  const unblockNumber = useUnblockNumber();

  function handleUnblocked() {
    showToast(t('success'), 'success');
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      title={t('title')}
      description={t('description')}
      confirmLabel={t('confirm')}
      destructive={false}
      loading={unblockNumber.isPending}
      onConfirm={() => unblockNumber.mutate(entry.id, { onSuccess: handleUnblocked })}
      onClose={onClose}
    >
      <RowGroup>
        <BlockEntryRow entry={entry} />
      </RowGroup>
    </ConfirmSheet>
  );
}
