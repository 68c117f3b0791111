import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BlockReason } from '../../api/blocks';
import { useBlockEntry, useBlockNumber } from '../../hooks/blocks';
import { useNumberCaller } from '../../hooks/useNumberCaller';
import { ConfirmSheet, showToast } from '../ui';
import { ReasonField } from './ReasonField';
import { RingNotice } from './RingNotice';
import { UnblockNumberSheet } from './UnblockNumberSheet';

interface BlockNumberSheetProps {
  visible: boolean;
  /** In E.164. */
  number: string;
  onClose: () => void;
  onBlocked?: () => void;
}

/** Asks for a reason and blocks `number`, or offers to unblock it if it is already blocked. */
export function BlockNumberSheet({ visible, number, onClose, onBlocked }: BlockNumberSheetProps) {
  const { t } = useTranslation('blocks', { keyPrefix: 'block' });
  const { name, displayName } = useNumberCaller(number);
  const entryQuery = useBlockEntry(number);
  const blockNumber = useBlockNumber();
  const [selectedReason, setSelectedReason] = useState<BlockReason | null>(null);
  // `spam` counts towards known spam for every subscriber, so a contact does not default to it.
  const reason = selectedReason ?? (name === null ? 'spam' : 'other');

  function closeSheet() {
    setSelectedReason(null);
    onClose();
  }

  function handleBlocked() {
    showToast(t('success'), 'success');
    closeSheet();
    onBlocked?.();
  }

  if (visible && entryQuery.data) {
    return <UnblockNumberSheet entry={entryQuery.data} onClose={onClose} />;
  }
  return (
    <ConfirmSheet
      visible={visible}
      title={t('title', { name: displayName })}
      description={t('description')}
      confirmLabel={t('confirm')}
      loading={entryQuery.isLoading || blockNumber.isPending}
      onConfirm={() =>
        blockNumber.mutate({ number_e164: number, reason }, { onSuccess: handleBlocked })
      }
      onClose={closeSheet}
    >
      <ReasonField value={reason} onChange={setSelectedReason} />
      <RingNotice />
    </ConfirmSheet>
  );
}
