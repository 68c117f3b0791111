import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMe, useRights } from '../../hooks/me';
import { useDailyUsage } from '../../hooks/useDailyUsage';
import { GraceBanner } from '../settings/GraceBanner';
import { NotificationPermissionBanner } from '../settings/NotificationPermissionBanner';
import { Banner } from '../ui';
import { ContactsPermissionBanner } from './ContactsPermissionBanner';

/** What keeps an active line from working fully, each with the action that resolves it. */
export function AccountBanners({ hasMessages }: { hasMessages: boolean }) {
  const { t } = useTranslation('messages', { keyPrefix: 'banners' });
  const navigation = useNavigation();
  const { forwarding_verified } = useMe();
  const usage = useDailyUsage();
  const { isActive } = useRights();

  if (!isActive) {
    return null;
  }
  return (
    <>
      <GraceBanner />
      {!forwarding_verified && (
        <Banner
          icon="phone-forward-outline"
          message={t('forwarding.message')}
          action={{
            label: t('forwarding.action'),
            onPress: () => navigation.navigate('ForwardingCodes'),
          }}
        />
      )}
      {usage && usage.full_messages === usage.message_limit && (
        <Banner
          icon="crown-outline"
          tone="primary"
          message={t('quota.message')}
          action={{ label: t('quota.action'), onPress: () => navigation.navigate('Paywall') }}
        />
      )}
      <NotificationPermissionBanner />
      {hasMessages && <ContactsPermissionBanner />}
    </>
  );
}
