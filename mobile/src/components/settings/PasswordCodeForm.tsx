import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdatePassword } from '../../hooks/account';
import { useMe } from '../../hooks/me';
import { getErrorMessage } from '../../utils/errorMessage';
import { ResendCodeButton } from '../auth/ResendCodeButton';
import { SignInHeading } from '../auth/SignInHeading';
import { Button, CODE_LENGTH, CodeField, Text } from '../ui';

interface PasswordCodeFormProps {
  password: string;
  onSaved: () => void;
}

/** Saves `password` with the code that was e-mailed to the user. */
export function PasswordCodeForm({ password, onSaved }: PasswordCodeFormProps) {
  const { t } = useTranslation(['settings', 'auth']);
  const { email } = useMe();
  const update = useUpdatePassword();
  const [code, setCode] = useState('');

  function changeCode(newCode: string) {
    setCode(newCode);
    if (update.isError) {
      update.reset();
    }
  }

  return (
    <>
      <SignInHeading icon="email-check-outline" title={t('auth:code.title')}>
        {t('auth:code.description')} <Text weight="semibold">{email}</Text>
      </SignInHeading>
      <CodeField
        autoFocus
        label={t('auth:code.label')}
        value={code}
        error={update.error && getErrorMessage(update.error)}
        onChangeText={changeCode}
      />
      <Button
        label={t('password.save')}
        disabled={code.length < CODE_LENGTH}
        loading={update.isPending}
        onPress={() => update.mutate({ code, password }, { onSuccess: onSaved })}
      />
      <ResendCodeButton email={email} onSent={() => changeCode('')} />
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t('password.otherSessions')}
      </Text>
    </>
  );
}
