import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode } from '../../api/ApiError';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton';
import { SignInHeading } from '../../components/auth/SignInHeading';
import { Button, CODE_LENGTH, CodeField, Screen, ScreenHeader, Text } from '../../components/ui';
import { useSignInWithCode } from '../../hooks/auth';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/context';
import { getErrorMessage } from '../../utils/errorMessage';

export function CodeSignInScreen({ navigation, route }: ScreenProps<'CodeSignIn'>) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const { haptics } = useServices();
  const signIn = useSignInWithCode();
  const [code, setCode] = useState('');

  function handleError(error: Error) {
    haptics.trigger('error');
    // After any other error, the same code can be submitted again.
    if (hasErrorCode(error, 'invalid_code', 'code_expired')) {
      setCode('');
    }
  }

  function submitCode(completeCode: string) {
    signIn.mutate({ email, code: completeCode }, { onError: handleError });
  }

  function changeCode(newCode: string) {
    // The field stays editable during the request, because disabling it closes the keyboard.
    if (signIn.isPending) {
      return;
    }
    setCode(newCode);
    signIn.reset();
    if (newCode.length === CODE_LENGTH) {
      submitCode(newCode);
    }
  }

  return (
    <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
      <SignInHeading icon="email-check-outline" title={t('code.title')}>
        {t('code.description')} <Text weight="semibold">{email}</Text>
      </SignInHeading>
      <CodeField
        autoFocus
        label={t('code.label')}
        value={code}
        onChangeText={changeCode}
        error={signIn.error && getErrorMessage(signIn.error)}
      />
      <Button
        label={t('signIn')}
        disabled={code.length < CODE_LENGTH}
        loading={signIn.isPending}
        onPress={() => submitCode(code)}
      />
      <View>
        <ResendCodeButton email={email} onSent={() => changeCode('')} />
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('code.hint')}
        </Text>
      </View>
    </Screen>
  );
}
