import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BlockReason } from '../../api/blocks';
import { useBlockNumber } from '../../hooks/blocks';
import { useCallerNumberField } from '../../hooks/useCallerNumberField';
import { useDraftRef, type DraftRef } from '../../hooks/useFormField';
import { PickContactsButton } from '../contacts/PickContactsButton';
import { BottomSheet, Button, PhoneNumberField, showToast } from '../ui';
import { ReasonField } from './ReasonField';

function BlockForm({ draftRef, onBlocked }: { draftRef: DraftRef; onBlocked: () => void }) {
  const { t } = useTranslation('blocks', { keyPrefix: 'block' });
  const blockNumber = useBlockNumber({ showErrorToast: false });
  const numberField = useCallerNumberField(draftRef, { duplicateMessage: t('duplicate') });
  const [reason, setReason] = useState<BlockReason>('spam');

  function handleBlocked() {
    numberField.clearDraft();
    showToast(t('success'), 'success');
    onBlocked();
  }

  function submitForm() {
    const number = numberField.validateNumber();
    if (number !== null) {
      blockNumber.mutate(
        { number_e164: number, reason },
        { onSuccess: handleBlocked, onError: numberField.showRequestError },
      );
    }
  }

  return (
    <>
      <PhoneNumberField {...numberField.props} />
      <ReasonField value={reason} onChange={setReason} />
      <Button
        label={t('confirm')}
        variant="danger"
        loading={blockNumber.isPending}
        onPress={submitForm}
      />
    </>
  );
}

interface AddBlockSheetProps {
  visible: boolean;
  onClose: () => void;
}

/** Blocks a typed number, or opens the contact picker. */
export function AddBlockSheet({ visible, onClose }: AddBlockSheetProps) {
  const { t } = useTranslation('blocks');
  const navigation = useNavigation();
  const draftRef = useDraftRef();

  function openContactPicker() {
    onClose();
    navigation.navigate('ContactPicker', { purpose: 'block' });
  }

  return (
    <BottomSheet
      visible={visible}
      title={t('add.title')}
      description={t('ringNotice')}
      onClose={onClose}
    >
      <BlockForm draftRef={draftRef} onBlocked={onClose} />
      <PickContactsButton onPress={openContactPicker} />
    </BottomSheet>
  );
}
