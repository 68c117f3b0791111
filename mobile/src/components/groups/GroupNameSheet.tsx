import { useTranslation } from 'react-i18next';

import { MAX_GROUP_NAME_LENGTH, type Group } from '../../api/groups';
import { useSaveGroup } from '../../hooks/groups';
import { useDraftRef, useFormField, type DraftRef } from '../../hooks/useFormField';
import { BottomSheet, Button, TextField } from '../ui';

interface GroupNameFormProps {
  /** The group to rename. Without it, a group is created. */
  group?: Group;
  onSaved: (group: Group) => void;
}

function GroupNameForm({ group, draftRef, onSaved }: GroupNameFormProps & { draftRef: DraftRef }) {
  const { t } = useTranslation(['groups', 'common', 'errors']);
  const saveGroup = useSaveGroup(group?.id);
  const nameField = useFormField({
    initialText: group?.name,
    draftRef,
    errorMessages: { duplicate_group_name: t('errors:duplicate_group_name') },
  });

  function handleSaved(savedGroup: Group) {
    nameField.clearDraft();
    onSaved(savedGroup);
  }

  function submitName() {
    const name = nameField.text.trim();
    if (name === '') {
      nameField.setError(t('name.required'));
    } else if ([...name].length > MAX_GROUP_NAME_LENGTH) {
      nameField.setError(t('name.tooLong', { limit: MAX_GROUP_NAME_LENGTH }));
    } else if (!saveGroup.isPending) {
      saveGroup.mutate(name, { onSuccess: handleSaved, onError: nameField.showRequestError });
    }
  }

  return (
    <>
      <TextField
        {...nameField.props}
        autoFocus
        label={t('name.label')}
        placeholder={t('name.placeholder')}
        characterLimit={MAX_GROUP_NAME_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
      <Button
        label={group ? t('common:save') : t('create.confirm')}
        loading={saveGroup.isPending}
        onPress={submitName}
      />
    </>
  );
}

interface GroupNameSheetProps extends GroupNameFormProps {
  visible: boolean;
  onClose: () => void;
}

export function GroupNameSheet({ group, onSaved, ...sheetProps }: GroupNameSheetProps) {
  const { t } = useTranslation('groups');
  const draftRef = useDraftRef();

  function handleSaved(savedGroup: Group) {
    sheetProps.onClose();
    onSaved(savedGroup);
  }

  return (
    <BottomSheet {...sheetProps} title={group ? t('rename.title') : t('create.title')}>
      <GroupNameForm group={group} draftRef={draftRef} onSaved={handleSaved} />
    </BottomSheet>
  );
}
