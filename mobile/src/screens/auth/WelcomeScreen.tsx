import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmailField } from '../../components/auth/EmailField';
import { LegalNotice } from '../../components/auth/LegalNotice';
import { WelcomeHero } from '../../components/auth/WelcomeHero';
import { Banner, Button, Screen } from '../../components/ui';
import { useCodeSignInStart } from '../../hooks/useCodeSignInStart';
import { useEmailInput } from '../../hooks/useEmailInput';
import type { ScreenProps } from '../../navigation/types';
import { useSessionStore } from '../../store/session';
import { createThemedStyles } from '../../theme';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation(['auth', 'errors']);
  const styles = useStyles();
  const isSessionExpired = useSessionStore((state) => state.isExpired);
  const emailInput = useEmailInput();
  const { sendCode, isSendingCode } = useCodeSignInStart(emailInput);

  function openPasswordSignIn() {
    navigation.navigate('PasswordSignIn', { emailText: emailInput.fieldProps.value });
  }

  return (
    <Screen
      underStatusBar
      contentStyle={styles.content}
      footer={
        <>
          <View style={styles.form}>
            {isSessionExpired && <Banner icon="lock-clock" message={t('errors:unauthorized')} />}
            <EmailField {...emailInput.fieldProps} enterKeyHint="send" onSubmitEditing={sendCode} />
            <Button label={t('welcome.requestCode')} loading={isSendingCode} onPress={sendCode} />
          </View>
          <Button variant="plain" label={t('welcome.usePassword')} onPress={openPasswordSignIn} />
          <LegalNotice />
        </>
      }
    >
      <WelcomeHero showsBenefits={!isSessionExpired} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { paddingTop: 0 },
  form: { gap: spacing.md },
}));
