import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/me';
import { SignOutSheet } from '../settings/SignOutSheet';
import { ActionSheet, IconButton } from '../ui';

/** Sign-out and account deletion for the wizard, from which Settings is not reachable. */
export function AccountMenu() {
  const { t } = useTranslation(['setup', 'auth', 'settings']);
  const navigation = useNavigation();
  const { email } = useMe();
  const [openSheet, setOpenSheet] = useState<'menu' | 'signOut' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <IconButton
        icon="account-outline"
        label={t('accountMenu')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={t('accountMenu')}
        description={email}
        onClose={closeSheet}
        actions={[
          {
            label: t('auth:signOut'),
            icon: 'logout',
            tone: 'neutral',
            onPress: () => setOpenSheet('signOut'),
          },
          {
            label: t('settings:deletion.title'),
            icon: 'trash-can-outline',
            tone: 'danger',
            onPress: () => navigation.navigate('DeleteAccount'),
          },
        ]}
      />
      <SignOutSheet visible={openSheet === 'signOut'} onClose={closeSheet} />
    </>
  );
}
