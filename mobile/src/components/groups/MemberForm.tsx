import { useTranslation } from 'react-i18next';

import { MAX_MEMBER_LABEL_LENGTH } from '../../api/groups';
import { useAddMembers } from '../../hooks/groups';
import { useCallerNumberField } from '../../hooks/useCallerNumberField';
import { useFormField, type DraftRef } from '../../hooks/useFormField';
import { Button, PhoneNumberField, showToast, TextField } from '../ui';

interface MemberFormProps {
  groupId: string;
  numberDraftRef: DraftRef;
  labelDraftRef: DraftRef;
  onAdded: () => void;
}

export function MemberForm({ groupId, numberDraftRef, labelDraftRef, onAdded }: MemberFormProps) {
  const { t } = useTranslation('groups');
  const addMembers = useAddMembers({ showErrorToast: false });
  const numberField = useCallerNumberField(numberDraftRef, {
    duplicateMessage: t('addMembers.duplicate'),
  });
  const labelField = useFormField({ draftRef: labelDraftRef });

  function handleAdded() {
    numberField.clearDraft();
    labelField.clearDraft();
    showToast(t('addMembers.success', { count: 1 }), 'success');
    onAdded();
  }

  function submitForm() {
    const number = numberField.validateNumber();
    const label = labelField.text.trim();
    if ([...label].length > MAX_MEMBER_LABEL_LENGTH) {
      labelField.setError(t('name.tooLong', { limit: MAX_MEMBER_LABEL_LENGTH }));
    } else if (number !== null && !addMembers.isPending) {
      addMembers.mutate(
        { groupId, members: [{ number_e164: number, label: label || null }] },
        { onSuccess: handleAdded, onError: numberField.showRequestError },
      );
    }
  }

  return (
    <>
      <PhoneNumberField {...numberField.props} />
      <TextField
        {...labelField.props}
        label={t('addMembers.label')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t('addMembers.confirm')} loading={addMembers.isPending} onPress={submitForm} />
    </>
  );
}
