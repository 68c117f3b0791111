import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { EmailField } from '../../components/auth/EmailField';
import { PasswordField } from '../../components/auth/PasswordField';
import { SignInHeading } from '../../components/auth/SignInHeading';
import { Button, Screen, ScreenHeader, Text } from '../../components/ui';
import { useSignInWithPassword } from '../../hooks/auth';
import { useCodeSignInStart } from '../../hooks/useCodeSignInStart';
import { useEmailInput } from '../../hooks/useEmailInput';
import { useFormField } from '../../hooks/useFormField';
import type { ScreenProps } from '../../navigation/types';
import { createThemedStyles } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';

export function PasswordSignInScreen({ navigation, route }: ScreenProps<'PasswordSignIn'>) {
  const { emailText } = route.params;
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const emailInput = useEmailInput(emailText);
  const { sendCode, isSendingCode } = useCodeSignInStart(emailInput);
  const signIn = useSignInWithPassword();
  const passwordInputRef = useRef<TextInput>(null);
  const passwordField = useFormField();

  function submitCredentials() {
    const email = emailInput.validateEmail();
    const password = passwordField.text;
    passwordField.setError(password === '' ? t('password.missing') : null);
    if (email !== null && password !== '' && !signIn.isPending) {
      signIn.mutate(
        { email, password },
        { onError: (error) => passwordField.setError(getErrorMessage(error)) },
      );
    }
  }

  return (
    <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
      <SignInHeading icon="lock-outline" title={t('password.title')}>
        {t('password.description')}
      </SignInHeading>
      <EmailField
        {...emailInput.fieldProps}
        autoFocus={emailText === ''}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInputRef.current?.focus()}
      />
      <PasswordField
        {...passwordField.props}
        ref={passwordInputRef}
        label={t('password.label')}
        autoFocus={emailText !== ''}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitCredentials}
      />
      <Button label={t('signIn')} loading={signIn.isPending} onPress={submitCredentials} />
      <View style={styles.alternative}>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('password.forgotten')}
        </Text>
        <Button
          variant="plain"
          label={t('password.useCode')}
          loading={isSendingCode}
          onPress={sendCode}
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  alternative: { marginTop: spacing.md },
}));
