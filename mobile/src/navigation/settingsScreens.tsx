import { DeactivateForwardingScreen } from '../screens/settings/DeactivateForwardingScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { LineScreen } from '../screens/settings/LineScreen';
import { PasswordScreen } from '../screens/settings/PasswordScreen';
import { RoamingScreen } from '../screens/settings/RoamingScreen';
import { SubscriptionScreen } from '../screens/settings/SubscriptionScreen';
import { Stack } from './Stack';

export type SettingsParamList = {
  Subscription: undefined;
  Line: undefined;
  DeactivateForwarding: undefined;
  Roaming: undefined;
  Password: undefined;
  DeleteAccount: undefined;
};

export const settingsScreens = (
  <>
    <Stack.Screen name="Subscription" component={SubscriptionScreen} />
    <Stack.Screen name="Line" component={LineScreen} />
    <Stack.Screen name="DeactivateForwarding" component={DeactivateForwardingScreen} />
    <Stack.Screen name="Roaming" component={RoamingScreen} />
    <Stack.Screen name="Password" component={PasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
