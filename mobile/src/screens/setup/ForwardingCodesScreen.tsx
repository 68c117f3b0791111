import { ForwardingCodes } from '../../components/setup/ForwardingCodes';
import { ScreenHeader } from '../../components/ui';
import { useMe } from '../../hooks/me';
import type { ScreenProps } from '../../navigation/types';

export function ForwardingCodesScreen({ navigation }: ScreenProps<'ForwardingCodes'>) {
  const serviceNumber = useMe().service_number;

  if (serviceNumber === null) {
    return null;
  }
  return (
    <ForwardingCodes
      header={<ScreenHeader onBack={navigation.goBack} />}
      serviceNumber={serviceNumber}
      onContinue={() => navigation.navigate('ForwardingTest')}
    />
  );
}
