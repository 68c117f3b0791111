import { useTranslation } from 'react-i18next';

import { InfoRow } from '../../components/InfoRow';
import { NoteCard } from '../../components/NoteCard';
import { Button, RowGroup, Screen, ScreenHeader } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';

export function RoamingScreen({ navigation }: ScreenProps<'Roaming'>) {
  const { t } = useTranslation('settings');

  return (
    <Screen
      header={<ScreenHeader title={t('roaming.shortTitle')} onBack={navigation.goBack} />}
      footer={
        <Button
          variant="tinted"
          icon="phone-off-outline"
          label={t('deactivation.title')}
          onPress={() => navigation.navigate('DeactivateForwarding')}
        />
      }
    >
      <NoteCard icon="airplane" {...t('roaming.advice', { returnObjects: true })} />
      <RowGroup>
        <InfoRow
          icon="wallet-outline"
          tone="warning"
          {...t('roaming.charges', { returnObjects: true })}
        />
        <InfoRow
          icon="airplane-takeoff"
          tone="info"
          {...t('roaming.departure', { returnObjects: true })}
        />
        <InfoRow
          icon="airplane-landing"
          tone="success"
          {...t('roaming.return', { returnObjects: true })}
        />
      </RowGroup>
    </Screen>
  );
}
