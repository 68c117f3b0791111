import { PlanConfirmation } from '../../components/paywall/PlanConfirmation';
import { PlanSelection } from '../../components/paywall/PlanSelection';
import { ServiceNumberPending } from '../../components/setup/ServiceNumberPending';
import { WizardHeader } from '../../components/setup/WizardHeader';
import { useMe } from '../../hooks/me';
import type { WizardScreenProps } from '../../navigation/WizardNavigator';
import { getActivePlan } from '../../utils/subscription';

export function SetupPlanScreen({ navigation, route }: WizardScreenProps) {
  const { service_number, subscription } = useMe();
  const activePlan = getActivePlan(subscription);
  const header = <WizardHeader step={route.name} />;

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
