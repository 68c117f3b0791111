import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { EditLineScreen } from '../screens/setup/EditLineScreen';
import { ForwardingCodesScreen } from '../screens/setup/ForwardingCodesScreen';
import { ForwardingTestScreen } from '../screens/setup/ForwardingTestScreen';
import { Stack } from './Stack';
import { WizardNavigator } from './WizardNavigator';

export type SetupParamList = {
  SetupWizard: undefined;
  Paywall: undefined;
  EditLine: undefined;
  ForwardingCodes: undefined;
  ForwardingTest: undefined;
};

/** Replaces the tabs while the wizard is open. */
export const wizardScreens = <Stack.Screen name="SetupWizard" component={WizardNavigator} />;

/** The wizard's steps as an active line reaches them from the tabs. */
export const setupScreens = (
  <>
    <Stack.Screen name="Paywall" component={PaywallScreen} />
    <Stack.Screen name="EditLine" component={EditLineScreen} />
    <Stack.Screen name="ForwardingCodes" component={ForwardingCodesScreen} />
    <Stack.Screen name="ForwardingTest" component={ForwardingTestScreen} />
  </>
);
