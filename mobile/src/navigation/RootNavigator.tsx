import { AccountQueryProvider, SignedOutQueryProvider } from '../components/app/QueryProvider';
import { UnsupportedDeviceScreen } from '../screens/setup/UnsupportedDeviceScreen';
import { useServices } from '../services/context';
import { useIsSignedIn } from '../store/session';
import { AccountNavigator } from './AccountNavigator';
import { AuthNavigator } from './AuthNavigator';

export function RootNavigator() {
  const { device } = useServices();
  const isSignedIn = useIsSignedIn();

  if (device.isTablet()) {
    return <UnsupportedDeviceScreen />;
  }
  return isSignedIn ? (
    <AccountQueryProvider>
      <AccountNavigator />
    </AccountQueryProvider>
  ) : (
    <SignedOutQueryProvider>
      <AuthNavigator />
    </SignedOutQueryProvider>
  );
}
