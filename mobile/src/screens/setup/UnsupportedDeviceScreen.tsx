import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components/ui';

export function UnsupportedDeviceScreen() {
  const { t } = useTranslation('setup');

  return (
    <Screen>
      <EmptyState
        icon="cellphone"
        title={t('unsupportedDevice.title')}
        description={t('unsupportedDevice.description')}
      />
    </Screen>
  );
}
