import { useQuery } from '@tanstack/react-query';

import { useSessionRenewal } from '../hooks/auth';
import { meQueryOptions } from '../hooks/me';
import { usePushRegistration, usePushRouting, useUnreadBadge } from '../hooks/push';
import { useIsSetupOpen } from '../hooks/useIsSetupOpen';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useMessageDeletionSync } from '../hooks/useMessageDeletionSync';
import { usePurchaseRecovery } from '../hooks/usePurchaseRecovery';
import { useServerRecovery } from '../hooks/useServerRecovery';
import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { callerRuleScreens } from './callerRuleScreens';
import { messagesScreens } from './messagesScreens';
import { RootStack } from './RootStack';
import { settingsScreens } from './settingsScreens';
import { setupScreens, wizardScreens } from './setupScreens';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

function AccountStack() {
  const isSetupOpen = useIsSetupOpen();
  usePushRouting(!isSetupOpen);
  useUnreadBadge();
  usePurchaseRecovery();

  return (
    <RootStack>
      {isSetupOpen ? (
        wizardScreens
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {messagesScreens}
          {callerRuleScreens}
          {setupScreens}
        </>
      )}
      {/* The wizard also leads to account deletion. */}
      <Stack.Group navigationKey={isSetupOpen ? 'wizard' : 'tabs'}>{settingsScreens}</Stack.Group>
    </RootStack>
  );
}

/** Runs the session's background work, and shows its screens once the account is loaded. */
export function AccountNavigator() {
  const meQuery = useQuery(meQueryOptions);
  useLiveUpdates();
  useMessageDeletionSync();
  usePushRegistration();
  useServerRecovery();
  useSessionRenewal();

  return meQuery.data === undefined ? <AccountLoadingScreen query={meQuery} /> : <AccountStack />;
}
