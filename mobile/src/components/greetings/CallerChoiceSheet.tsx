import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCallerNumberField } from '../../hooks/useCallerNumberField';
import { useDraftRef, type DraftRef } from '../../hooks/useFormField';
import { PickContactsButton } from '../contacts/PickContactsButton';
import { BottomSheet, Button, PhoneNumberField } from '../ui';

interface CallerNumberFormProps {
  draftRef: DraftRef;
  onSubmit: (number: string) => void;
}

function CallerNumberForm({ draftRef, onSubmit }: CallerNumberFormProps) {
  const { t } = useTranslation();
  const numberField = useCallerNumberField(draftRef);

  function submitNumber() {
    const number = numberField.validateNumber();
    if (number !== null) {
      numberField.clearDraft();
      onSubmit(number);
    }
  }

  return (
    <>
      <PhoneNumberField {...numberField.props} onSubmitEditing={submitNumber} />
      <Button label={t('continue')} onPress={submitNumber} />
    </>
  );
}

interface CallerChoiceSheetProps {
  visible: boolean;
  onClose: () => void;
}

/** Opens the editor for a typed number, or the contact picker, which then opens the editor. */
export function CallerChoiceSheet({ visible, onClose }: CallerChoiceSheetProps) {
  const { t } = useTranslation('greetings');
  const navigation = useNavigation();
  const draftRef = useDraftRef();

  function openEditor(targetNumber: string) {
    onClose();
    navigation.navigate('GreetingEditor', { kind: 'caller', targetNumber });
  }

  function openContactPicker() {
    onClose();
    navigation.navigate('ContactPicker', { purpose: 'greeting' });
  }

  return (
    <BottomSheet visible={visible} title={t('add.caller.title')} onClose={onClose}>
      <CallerNumberForm draftRef={draftRef} onSubmit={openEditor} />
      <PickContactsButton onPress={openContactPicker} />
    </BottomSheet>
  );
}
