import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/me';
import type { PaidPlan } from '../../services/types';
import { formatRenewalStatus } from '../../utils/subscription';
import { SuccessState } from '../SuccessState';
import { Button, Screen } from '../ui';
import { PlanBenefitsCard } from './PlanBenefitsCard';

interface PlanConfirmationProps {
  header: ReactNode;
  plan: PaidPlan;
  onContinue: () => void;
}

export function PlanConfirmation({ header, plan, onContinue }: PlanConfirmationProps) {
  const { t } = useTranslation(['paywall', 'common']);
  const { subscription } = useMe();

  return (
    <Screen header={header} footer={<Button label={t('common:continue')} onPress={onContinue} />}>
      <SuccessState
        title={t('confirmation', { planName: t(`planNames.${plan}`) })}
        description={formatRenewalStatus(subscription)}
      >
        <PlanBenefitsCard plan={plan} />
      </SuccessState>
    </Screen>
  );
}
