import { TestCall } from '../../components/setup/TestCall';
import { ScreenHeader } from '../../components/ui';
import { useMe } from '../../hooks/me';
import type { ScreenProps } from '../../navigation/types';

export function ForwardingTestScreen({ navigation }: ScreenProps<'ForwardingTest'>) {
  const phoneNumber = useMe().phone_e164;

  if (phoneNumber === null) {
    return null;
  }
  return (
    <TestCall
      header={<ScreenHeader onBack={navigation.goBack} />}
      phoneNumber={phoneNumber}
      onReviewCodes={() => navigation.popTo('ForwardingCodes')}
      onExit={navigation.popToTop}
    />
  );
}
