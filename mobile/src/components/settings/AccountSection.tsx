import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/me';
import { RowGroup, SectionTitle } from '../ui';
import { SettingsRow } from './SettingsRow';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection() {
  const { t } = useTranslation(['settings', 'auth']);
  const navigation = useNavigation();
  const { email, has_password } = useMe();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <>
      <SectionTitle title={t('account')} />
      <RowGroup>
        <SettingsRow
          icon="lock-outline"
          title={t(has_password ? 'password.changeTitle' : 'password.createTitle')}
          onPress={() => navigation.navigate('Password')}
        />
        <SettingsRow
          icon="logout"
          tone="neutral"
          title={t('auth:signOut')}
          subtitle={email}
          subtitleLineCount={1}
          onPress={() => setIsSignOutOpen(true)}
        />
        <SettingsRow
          icon="trash-can-outline"
          tone="danger"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <SignOutSheet visible={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </>
  );
}
