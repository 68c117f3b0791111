import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMe, useRights } from '../../hooks/me';
import { usePermission } from '../../hooks/usePermission';
import { Banner } from '../ui';

type BannerName =
  | 'grace'
  | 'forwarding'
  | 'quota'
  | 'notificationsRequestable'
  | 'notificationsDenied'
  | 'contacts';

/** What keeps an active line from working fully, each with the action that resolves it. */
export function AccountBanners({ hasMessages }: { hasMessages: boolean }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const { forwarding_verified, subscription, usage } = useMe();
  const { isActive } = useRights();
  const notifications = usePermission('notifications');
  const contacts = usePermission('contacts');

  function getContent(name: BannerName, onPress: () => void) {
    return {
      message: t(`banners.${name}.message`),
      action: { label: t(`banners.${name}.action`), onPress },
    };
  }

  if (!isActive) {
    return null;
  }
  // One permission request at a time, and contacts only once there is a caller to name.
  const asksForNotifications = notifications.status === 'requestable';
  const asksForContacts = contacts.status === 'requestable' && hasMessages && !asksForNotifications;

  return (
    <>
      {subscription.status === 'grace' && (
        <Banner
          icon="credit-card-clock-outline"
          {...getContent('grace', () => navigation.navigate('Tabs', { screen: 'Settings' }))}
        />
      )}
      {!forwarding_verified && (
        <Banner
          icon="phone-forward-outline"
          {...getContent('forwarding', () => navigation.navigate('ForwardingCodes'))}
        />
      )}
      {usage.full_messages === usage.message_limit && (
        <Banner
          icon="crown-outline"
          tone="primary"
          {...getContent('quota', () => navigation.navigate('Paywall'))}
        />
      )}
      {notifications.status === 'denied' && (
        <Banner
          icon="bell-off-outline"
          {...getContent('notificationsDenied', notifications.openSettings)}
        />
      )}
      {asksForNotifications && (
        <Banner
          icon="bell-ring-outline"
          tone="info"
          {...getContent('notificationsRequestable', notifications.request)}
        />
      )}
      {asksForContacts && (
        <Banner
          icon="account-box-outline"
          tone="info"
          {...getContent('contacts', contacts.request)}
        />
      )}
    </>
  );
}
