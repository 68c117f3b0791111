import { useTranslation } from 'react-i18next';

import { PreferenceSwitch } from '../PreferenceSwitch';
import { RowGroup, SectionTitle } from '../ui';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';

export function NotificationSection() {
  const { t } = useTranslation('settings', { keyPrefix: 'notifications' });

  return (
    <>
      <SectionTitle title={t('title')} />
      <NotificationPermissionBanner />
      <RowGroup>
        <PreferenceSwitch preference="notify_messages" title={t('messages')} icon="voicemail" />
        <PreferenceSwitch
          preference="notify_missed_calls"
          title={t('missedCalls')}
          icon="phone-missed-outline"
          tone="warning"
        />
      </RowGroup>
    </>
  );
}
