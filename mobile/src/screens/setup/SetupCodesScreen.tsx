import { ForwardingCodes } from '../../components/setup/ForwardingCodes';
import { WizardHeader } from '../../components/setup/WizardHeader';
import { useMe } from '../../hooks/me';
import type { WizardScreenProps } from '../../navigation/WizardNavigator';

export function SetupCodesScreen({ navigation, route }: WizardScreenProps) {
  const serviceNumber = useMe().service_number;

  if (serviceNumber === null) {
    return null;
  }
  return (
    <ForwardingCodes
      header={<WizardHeader step={route.name} />}
      serviceNumber={serviceNumber}
      onContinue={() => navigation.navigate('SetupTest')}
    />
  );
}
