import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenIntro } from '../../components/ScreenIntro';
import { DeactivationCodeCard } from '../../components/settings/DeactivationCodeCard';
import { DeletionSummary } from '../../components/settings/DeletionSummary';
import { DialCodeActions } from '../../components/setup/DialCodeActions';
import { ForwardingDiagram } from '../../components/setup/ForwardingDiagram';
import { Button, ConfirmSheet, Screen, ScreenHeader, StepIndicator } from '../../components/ui';
import { useDeleteAccount } from '../../hooks/account';
import { useMe } from '../../hooks/me';
import type { ScreenProps } from '../../navigation/types';
import { DEACTIVATION_CODE } from '../../utils/forwardingCodes';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  // Forwarding can be on without having been verified, and after the number's release.
  const mayBeForwarding = useMe().subscription.plan !== 'none';
  const deletion = useDeleteAccount();
  const [isDeactivated, setIsDeactivated] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const header = (
    <ScreenHeader onClose={navigation.goBack}>
      {mayBeForwarding && (
        <StepIndicator
          currentStep={isDeactivated ? 2 : 1}
          stepCount={2}
          label={t(isDeactivated ? 'steps.confirmation' : 'steps.forwarding')}
        />
      )}
    </ScreenHeader>
  );

  if (mayBeForwarding && !isDeactivated) {
    return (
      <Screen
        header={header}
        footer={
          <DialCodeActions code={DEACTIVATION_CODE} onConfirm={() => setIsDeactivated(true)} />
        }
      >
        <ScreenIntro {...t('forwarding', { returnObjects: true })} />
        <DeactivationCodeCard />
        <ForwardingDiagram />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button variant="danger" label={t('action')} onPress={() => setIsSheetOpen(true)} />}
    >
      <OfflineBanner />
      <DeletionSummary />
      <ConfirmSheet
        {...t('confirmation', { returnObjects: true })}
        visible={isSheetOpen}
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate(isDeactivated)}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
