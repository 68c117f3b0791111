import { useTranslation } from 'react-i18next';

import { ExpiredBanner } from '../../components/ExpiredBanner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { LineStatusRow } from '../../components/settings/LineStatusRow';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { DelayedNetworkNotice } from '../../components/setup/DelayedNetworkNotice';
import { ForwardingDiagram } from '../../components/setup/ForwardingDiagram';
import { Footnote, RowGroup, Screen, ScreenHeader } from '../../components/ui';
import { useMe, useRights } from '../../hooks/me';
import type { ScreenProps } from '../../navigation/types';

export function LineScreen({ navigation }: ScreenProps<'Line'>) {
  const { t } = useTranslation('settings', { keyPrefix: 'line' });
  const { network } = useMe();
  const { isActive } = useRights();

  return (
    <Screen header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}>
      <OfflineBanner />
      <ExpiredBanner message={t('expired')} />
      <ForwardingDiagram />
      <RowGroup>
        <LineStatusRow />
      </RowGroup>
      <DelayedNetworkNotice network={network} />
      <RowGroup>
        <SettingsRow
          icon="phone-check-outline"
          tone="success"
          {...t('test', { returnObjects: true })}
          disabled={!isActive}
          onPress={() => navigation.navigate('ForwardingTest')}
        />
        <SettingsRow
          icon="dialpad"
          {...t('codes', { returnObjects: true })}
          disabled={!isActive}
          onPress={() => navigation.navigate('ForwardingCodes')}
        />
        <SettingsRow
          icon="sim-outline"
          tone="info"
          {...t('edit', { returnObjects: true })}
          disabled={!isActive}
          onPress={() => navigation.navigate('EditLine')}
        />
      </RowGroup>
      <Footnote>{t('advice')}</Footnote>
    </Screen>
  );
}
