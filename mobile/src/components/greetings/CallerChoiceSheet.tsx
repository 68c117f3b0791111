import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parsePhoneNumber } from '../../utils/phoneNumber';
import { BottomSheet, Button, PhoneNumberField } from '../ui';

function CallerNumberForm({ onSubmit }: { onSubmit: (number: string) => void }) {
  const { t } = useTranslation(['greetings', 'common', 'errors']);
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function submitNumber() {
    const number = parsePhoneNumber(text);
    setIsInvalid(number === null);
    if (number !== null) {
      onSubmit(number);
    }
  }

  return (
    <>
      <PhoneNumberField
        label={t('add.caller.number')}
        value={text}
        error={isInvalid ? t('errors:invalid_phone_number') : null}
        onChangeText={(newText) => {
          setText(newText);
          setIsInvalid(false);
        }}
        onSubmitEditing={submitNumber}
      />
      <Button label={t('common:continue')} onPress={submitNumber} />
    </>
  );
}

interface CallerChoiceSheetProps {
  visible: boolean;
  onClose: () => void;
}

/** Opens the editor for a typed number, or the contact picker, which then opens the editor. */
export function CallerChoiceSheet({ visible, onClose }: CallerChoiceSheetProps) {
  const { t } = useTranslation('greetings', { keyPrefix: 'add.caller' });
  const navigation = useNavigation();

  function openEditor(targetNumber: string) {
    onClose();
    navigation.navigate('GreetingEditor', { kind: 'caller', targetNumber });
  }

  function openContactPicker() {
    onClose();
    navigation.navigate('ContactPicker', { purpose: 'greeting' });
  }

  return (
    <BottomSheet visible={visible} title={t('title')} onClose={onClose}>
      <CallerNumberForm onSubmit={openEditor} />
      <Button
        icon="account-box-outline"
        label={t('contacts')}
        variant="tinted"
        onPress={openContactPicker}
      />
    </BottomSheet>
  );
}
