import { useTranslation } from 'react-i18next';

import { InfoRow } from '../../components/InfoRow';
import { NoteCard } from '../../components/NoteCard';
import { OfflineBanner } from '../../components/OfflineBanner';
import { DeactivationCodeCard } from '../../components/settings/DeactivationCodeCard';
import { DialCodeActions } from '../../components/setup/DialCodeActions';
import { RowGroup, Screen, ScreenHeader, showToast } from '../../components/ui';
import { useReportForwardingDeactivated } from '../../hooks/line';
import type { ScreenProps } from '../../navigation/types';
import { DEACTIVATION_CODE } from '../../utils/forwardingCodes';

export function DeactivateForwardingScreen({ navigation }: ScreenProps<'DeactivateForwarding'>) {
  const { t } = useTranslation('settings', { keyPrefix: 'deactivation' });
  const report = useReportForwardingDeactivated();

  function handleReported() {
    showToast(t('done'), 'success');
    navigation.popToTop();
  }

  // The generic message would suggest that the deactivation itself failed.
  function showFailure() {
    showToast(t('reportFailed'), 'error');
  }

  return (
    <Screen
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}
      footer={
        <DialCodeActions
          code={DEACTIVATION_CODE}
          isConfirming={report.isPending}
          onConfirm={() =>
            report.mutate(undefined, { onSuccess: handleReported, onError: showFailure })
          }
        />
      }
    >
      <OfflineBanner />
      <NoteCard icon="phone-off-outline" {...t('advice', { returnObjects: true })} />
      <DeactivationCodeCard />
      <RowGroup>
        <InfoRow icon="restore" tone="success" {...t('reactivation', { returnObjects: true })} />
        <InfoRow icon="store-outline" tone="warning" {...t('billing', { returnObjects: true })} />
      </RowGroup>
    </Screen>
  );
}
