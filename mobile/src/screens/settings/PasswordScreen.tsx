import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/OfflineBanner';
import { NewPasswordForm } from '../../components/settings/NewPasswordForm';
import { PasswordCodeForm } from '../../components/settings/PasswordCodeForm';
import { Screen, ScreenHeader, showToast, StepIndicator } from '../../components/ui';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { ScreenProps } from '../../navigation/types';

export function PasswordScreen({ navigation }: ScreenProps<'Password'>) {
  const { t } = useTranslation('settings', { keyPrefix: 'password' });
  const [password, setPassword] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const { discardSheet, leaveScreen } = useDiscardConfirmation(password !== '');

  function handleSaved() {
    showToast(t('saved'), 'success');
    leaveScreen();
  }

  const header = (
    <ScreenHeader onClose={navigation.goBack}>
      <StepIndicator
        currentStep={isCodeSent ? 2 : 1}
        stepCount={2}
        label={t(isCodeSent ? 'steps.code' : 'steps.password')}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <OfflineBanner />
      {isCodeSent ? (
        <PasswordCodeForm password={password} onSaved={handleSaved} />
      ) : (
        <NewPasswordForm
          password={password}
          onChangePassword={setPassword}
          onCodeSent={() => setIsCodeSent(true)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
