import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRights } from '../hooks/me';
import { Banner } from './ui';

/** Leads to the paywall. Renders nothing while the subscription is active. */
export function ExpiredBanner({ message }: { message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isActive } = useRights();

  if (isActive) {
    return null;
  }
  return (
    <Banner
      icon="lock-outline"
      message={message}
      action={{ label: t('renew'), onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
