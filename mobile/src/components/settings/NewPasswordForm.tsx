import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestCode } from '../../hooks/auth';
import { useMe } from '../../hooks/me';
import { PasswordField } from '../auth/PasswordField';
import { SignInHeading } from '../auth/SignInHeading';
import { Button } from '../ui';

const PASSWORD_LIMITS = { minLength: 8, maxLength: 128 };

interface NewPasswordFormProps {
  password: string;
  onChangePassword: (password: string) => void;
  onCodeSent: () => void;
}

function findPasswordError(password: string): 'tooShort' | 'tooLong' | null {
  // The server counts code points, not UTF-16 units.
  const characterCount = [...password].length;
  if (characterCount < PASSWORD_LIMITS.minLength) {
    return 'tooShort';
  }
  return characterCount > PASSWORD_LIMITS.maxLength ? 'tooLong' : null;
}

export function NewPasswordForm({ password, onChangePassword, onCodeSent }: NewPasswordFormProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'password' });
  const { email, has_password } = useMe();
  const codeRequest = useRequestCode();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errorKey = findPasswordError(password);

  function submitPassword() {
    setIsSubmitted(true);
    if (errorKey === null && !codeRequest.isPending) {
      codeRequest.mutate(email, { onSuccess: onCodeSent });
    }
  }

  return (
    <>
      <SignInHeading icon="lock-outline" title={t(has_password ? 'changeTitle' : 'createTitle')}>
        {t('description')}
      </SignInHeading>
      <PasswordField
        autoFocus
        label={t('label')}
        hint={t('hint', PASSWORD_LIMITS)}
        value={password}
        error={isSubmitted && errorKey !== null ? t(errorKey, PASSWORD_LIMITS) : null}
        autoComplete="new-password"
        enterKeyHint="send"
        onChangeText={onChangePassword}
        onSubmitEditing={submitPassword}
      />
      <Button label={t('requestCode')} loading={codeRequest.isPending} onPress={submitPassword} />
    </>
  );
}
