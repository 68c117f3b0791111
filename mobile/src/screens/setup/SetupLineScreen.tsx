import { useTranslation } from 'react-i18next';

import { InfoRow } from '../../components/InfoRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenIntro } from '../../components/ScreenIntro';
import { LineFields } from '../../components/setup/LineFields';
import { WizardHeader } from '../../components/setup/WizardHeader';
import { Button, RowGroup, Screen } from '../../components/ui';
import { useLineForm } from '../../hooks/useLineForm';
import type { WizardScreenProps } from '../../navigation/WizardNavigator';

export function SetupLineScreen({ navigation, route }: WizardScreenProps) {
  const { t } = useTranslation(['setup', 'common']);
  const form = useLineForm();

  return (
    <Screen
      header={<WizardHeader step={route.name} />}
      footer={
        <Button
          label={t('common:continue')}
          loading={form.isSaving}
          onPress={() => form.submitLine(() => navigation.navigate('SetupPlan'))}
        />
      }
    >
      <OfflineBanner />
      <ScreenIntro title={t('line.title')} description={t('line.description')} />
      <LineFields form={form} />
      <RowGroup>
        <InfoRow
          icon="wallet-outline"
          tone="info"
          {...t('line.carrierCharges', { returnObjects: true })}
        />
        <InfoRow
          icon="sim-outline"
          tone="success"
          {...t('line.sameNumber', { returnObjects: true })}
        />
      </RowGroup>
    </Screen>
  );
}
