import { useState } from 'react';

import { PlanConfirmation } from '../../components/paywall/PlanConfirmation';
import { PlanSelection } from '../../components/paywall/PlanSelection';
import { ScreenHeader } from '../../components/ui';
import { useMe } from '../../hooks/me';
import type { ScreenProps } from '../../navigation/types';
import { getActivePlan } from '../../utils/subscription';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const activePlan = getActivePlan(useMe().subscription);
  const [initialPlan] = useState(activePlan);
  const header = <ScreenHeader onClose={navigation.goBack} />;

  // Success follows the account, because a pending or late purchase completes outside the checkout.
  if (activePlan !== null && activePlan !== initialPlan) {
    return <PlanConfirmation header={header} plan={activePlan} onContinue={navigation.goBack} />;
  }
  return <PlanSelection header={header} />;
}
