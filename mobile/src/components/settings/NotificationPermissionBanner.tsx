import { useTranslation } from 'react-i18next';

import { usePermission } from '../../hooks/usePermission';
import { Banner } from '../ui';

/** Renders nothing while the system allows notifications. */
export function NotificationPermissionBanner() {
  const { t } = useTranslation('messages', { keyPrefix: 'banners' });
  const { status, request, openSettings } = usePermission('notifications');

  if (status === 'denied') {
    return (
      <Banner
        icon="bell-off-outline"
        message={t('notificationsDenied.message')}
        action={{ label: t('notificationsDenied.action'), onPress: openSettings }}
      />
    );
  }
  if (status === 'requestable') {
    return (
      <Banner
        icon="bell-ring-outline"
        tone="info"
        message={t('notificationsRequestable.message')}
        action={{ label: t('notificationsRequestable.action'), onPress: request }}
      />
    );
  }
  return null;
}
