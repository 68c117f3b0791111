import { TestCall } from '../../components/setup/TestCall';
import { WizardHeader } from '../../components/setup/WizardHeader';
import { useMe } from '../../hooks/me';
import type { WizardScreenProps } from '../../navigation/WizardNavigator';
import { closeWizard } from '../../store/setup';

export function SetupTestScreen({ navigation, route }: WizardScreenProps) {
  const { forwarding_verified, phone_e164 } = useMe();

  if (phone_e164 === null) {
    return null;
  }
  return (
    <TestCall
      header={<WizardHeader step={route.name} />}
      phoneNumber={phone_e164}
      // The system may have killed the app during the call that passed the test.
      isAlreadyPassed={forwarding_verified}
      onReviewCodes={() => navigation.popTo('SetupCodes')}
      onExit={closeWizard}
    />
  );
}
