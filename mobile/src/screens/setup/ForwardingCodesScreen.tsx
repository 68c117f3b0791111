import { useTranslation } from 'react-i18next';

import { ExpiredBanner } from '../../components/ExpiredBanner';
import { ForwardingCodes } from '../../components/setup/ForwardingCodes';
import { EmptyState, Screen, ScreenHeader } from '../../components/ui';
import { useMe } from '../../hooks/me';
import type { ScreenProps } from '../../navigation/types';

export function ForwardingCodesScreen({ navigation }: ScreenProps<'ForwardingCodes'>) {
  const { t } = useTranslation(['settings', 'common']);
  const serviceNumber = useMe().service_number;
  const header = <ScreenHeader onBack={navigation.goBack} />;

  // The service number of a long-expired account is released.
  if (serviceNumber === null) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="phone-paused-outline"
          tone="warning"
          {...t('line.released', { returnObjects: true })}
          action={{ label: t('common:renew'), onPress: () => navigation.navigate('Paywall') }}
        />
      </Screen>
    );
  }
  return (
    <ForwardingCodes
      header={header}
      banner={<ExpiredBanner message={t('line.expired')} />}
      serviceNumber={serviceNumber}
      onContinue={() => navigation.navigate('ForwardingTest')}
    />
  );
}
