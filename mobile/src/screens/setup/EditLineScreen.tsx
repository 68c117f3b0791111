import { useTranslation } from 'react-i18next';

import { InfoRow } from '../../components/InfoRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { LineFields } from '../../components/setup/LineFields';
import { Button, RowGroup, Screen, ScreenHeader } from '../../components/ui';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useLineForm } from '../../hooks/useLineForm';
import type { ScreenProps } from '../../navigation/types';

export function EditLineScreen({ navigation }: ScreenProps<'EditLine'>) {
  const { t } = useTranslation('setup', { keyPrefix: 'line' });
  const form = useLineForm();
  const { discardSheet, leaveScreen } = useDiscardConfirmation(form.isChanged);

  function openForwardingCodes() {
    leaveScreen();
    navigation.navigate('ForwardingCodes');
  }

  return (
    <Screen
      header={<ScreenHeader title={t('editTitle')} onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('save')}
          disabled={!form.isChanged}
          loading={form.isSaving}
          onPress={() => form.submitLine(openForwardingCodes)}
        />
      }
    >
      <OfflineBanner />
      <LineFields form={form} />
      <RowGroup>
        <InfoRow icon="dialpad" {...t('newCodes', { returnObjects: true })} />
        <InfoRow icon="sim-off-outline" tone="warning" {...t('oldSim', { returnObjects: true })} />
        <InfoRow
          icon="wallet-outline"
          tone="info"
          {...t('carrierCharges', { returnObjects: true })}
        />
      </RowGroup>
      {discardSheet}
    </Screen>
  );
}
