import { useSignOutCleanup } from '../hooks/useSignOutCleanup';
import { CodeSignInScreen } from '../screens/auth/CodeSignInScreen';
import { PasswordSignInScreen } from '../screens/auth/PasswordSignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { RootStack } from './RootStack';
import { Stack } from './Stack';

export type AuthParamList = {
  Welcome: undefined;
  CodeSignIn: { email: string };
  /** `emailText` is what the user typed on Welcome, valid or not. */
  PasswordSignIn: { emailText: string };
};

export function AuthNavigator() {
  useSignOutCleanup();

  return (
    <RootStack>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="CodeSignIn" component={CodeSignInScreen} />
      <Stack.Screen name="PasswordSignIn" component={PasswordSignInScreen} />
    </RootStack>
  );
}
