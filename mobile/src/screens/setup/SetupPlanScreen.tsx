import { useEffect, useState } from 'react';

import { PlanConfirmation } from '../../components/paywall/PlanConfirmation';
import { PlanSelection } from '../../components/paywall/PlanSelection';
import { ServiceNumberPending } from '../../components/setup/ServiceNumberPending';
import { WizardHeader } from '../../components/setup/WizardHeader';
import { useForwardingCodes } from '../../hooks/line';
import { useMe } from '../../hooks/me';
import type { WizardScreenProps } from '../../navigation/WizardNavigator';
import { getActivePlan } from '../../utils/subscription';

export function SetupPlanScreen({ navigation, route }: WizardScreenProps) {
  const { service_number, subscription } = useMe();
  const activePlan = getActivePlan(subscription);
  const [wasOpenedWithoutNumber] = useState(service_number === null);
  const codes = useForwardingCodes();
  const hasDialledCode = codes.some(({ isDialled }) => isDialled);
  const resumedStep = codes.every(({ isDialled }) => isDialled) ? 'SetupTest' : 'SetupCodes';
  const header = <WizardHeader step={route.name} />;

  // A restart can open this step from a cached account that predates the purchase.
  useEffect(() => {
    if (wasOpenedWithoutNumber && hasDialledCode && navigation.isFocused()) {
      navigation.navigate(resumedStep);
    }
  }, [hasDialledCode, navigation, resumedStep, wasOpenedWithoutNumber]);

  if (activePlan === null) {
    return <PlanSelection header={header} />;
  }
  if (service_number === null) {
    return <ServiceNumberPending header={header} />;
  }
  return (
    <PlanConfirmation
      header={header}
      plan={activePlan}
      onContinue={() => navigation.navigate('SetupCodes')}
    />
  );
}
