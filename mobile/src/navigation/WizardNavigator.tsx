import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Me } from '../api/me';
import type { WizardStep } from '../components/setup/WizardHeader';
import { useForwardingCodes } from '../hooks/line';
import { useMe } from '../hooks/me';
import { SetupCodesScreen } from '../screens/setup/SetupCodesScreen';
import { SetupLineScreen } from '../screens/setup/SetupLineScreen';
import { SetupPlanScreen } from '../screens/setup/SetupPlanScreen';
import { SetupTestScreen } from '../screens/setup/SetupTestScreen';

type WizardParamList = Record<WizardStep, undefined>;
export type WizardScreenProps = NativeStackScreenProps<WizardParamList, WizardStep>;

const Wizard = createNativeStackNavigator<WizardParamList>();

function getFirstIncompleteStep(me: Me, hasDialledAllCodes: boolean): WizardStep {
  if (me.phone_e164 === null) {
    return 'SetupLine';
  }
  if (me.service_number === null) {
    return 'SetupPlan';
  }
  return hasDialledAllCodes ? 'SetupTest' : 'SetupCodes';
}

export function WizardNavigator() {
  const me = useMe();
  const hasDialledAllCodes = useForwardingCodes().every(({ isDialled }) => isDialled);

  return (
    <Wizard.Navigator
      initialRouteName={getFirstIncompleteStep(me, hasDialledAllCodes)}
      screenOptions={{ headerShown: false, animationTypeForReplace: 'pop' }}
    >
      <Wizard.Screen name="SetupLine" component={SetupLineScreen} />
      <Wizard.Screen name="SetupPlan" component={SetupPlanScreen} />
      {me.service_number !== null && (
        <>
          <Wizard.Screen name="SetupCodes" component={SetupCodesScreen} />
          <Wizard.Screen name="SetupTest" component={SetupTestScreen} />
        </>
      )}
    </Wizard.Navigator>
  );
}
