import { useTranslation } from 'react-i18next';

import { usePermission } from '../../hooks/usePermission';
import { Banner, Button, Footnote } from '../ui';

/** Calls `onPress` once the contacts permission is granted. Once denied, it links to the settings. */
export function PickContactsButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation(['contacts', 'common']);
  const { status, request, openSettings } = usePermission('contacts');

  async function handlePress() {
    if ((await request()) === 'granted') {
      onPress();
    }
  }

  if (status === 'denied') {
    return (
      <Banner
        icon="account-off-outline"
        message={t('permission.manualOnly')}
        action={{ label: t('common:openSettings'), onPress: openSettings }}
      />
    );
  }
  return (
    <>
      <Button icon="account-box-outline" label={t('pick')} variant="tinted" onPress={handlePress} />
      {status === 'requestable' && <Footnote>{t('permission.privacy')}</Footnote>}
    </>
  );
}
