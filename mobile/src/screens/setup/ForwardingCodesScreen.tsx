import { useTranslation } from 'react-i18next';

import { ExpiredBanner } from '../../components/ExpiredBanner';
import { ForwardingCodes } from '../../components/setup/ForwardingCodes';
import { ScreenHeader } from '../../components/ui';
import { useMe } from '../../hooks/me';
import type { ScreenProps } from '../../navigation/types';

export function ForwardingCodesScreen({ navigation }: ScreenProps<'ForwardingCodes'>) {
  const { t } = useTranslation('settings');
  const serviceNumber = useMe().service_number;

  if (serviceNumber === null) {
    return null;
  }
  return (
    <ForwardingCodes
      header={<ScreenHeader onBack={navigation.goBack} />}
      banner={<ExpiredBanner message={t('line.expired')} />}
      serviceNumber={serviceNumber}
      onContinue={() => navigation.navigate('ForwardingTest')}
    />
  );
}
