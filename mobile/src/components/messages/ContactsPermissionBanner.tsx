import { useTranslation } from 'react-i18next';

import { usePermission } from '../../hooks/usePermission';
import { markContactsOfferAnswered, usePreferencesStore } from '../../store/preferences';
import { Banner } from '../ui';

/** Offers caller names once, and only after the notification request has been answered. */
export function ContactsPermissionBanner() {
  const { t } = useTranslation('messages', { keyPrefix: 'banners.contacts' });
  const contacts = usePermission('contacts');
  const notifications = usePermission('notifications');
  const isAnswered = usePreferencesStore((state) => state.hasAnsweredContactsOffer);

  if (isAnswered || contacts.status !== 'requestable' || notifications.status === 'requestable') {
    return null;
  }
  return (
    <Banner
      icon="account-box-outline"
      tone="info"
      message={t('message')}
      action={{
        label: t('action'),
        onPress: () => contacts.request().then(markContactsOfferAnswered),
      }}
    />
  );
}
