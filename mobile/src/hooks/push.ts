import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { savePushToken } from '../api/pushTokens';
import { invalidateResources } from '../api/resources';
import { closeSheets } from '../components/ui';
import { navigationRef } from '../navigation/navigationRef';
import { useServices } from '../services/context';
import type { PushEvent } from '../services/types';
import { useSessionStore } from '../store/session';
import { meQueryOptions, useMe } from './me';

/**
 * Sends the push token once for each session and token. As a query, a failed registration is
 * retried on foreground and on reconnection.
 */
export function usePushRegistration(): void {
  const { device, push } = useServices();
  const sessionIndex = useSessionStore((state) => state.sessionIndex);
  const [refreshedToken, setRefreshedToken] = useState<string | null>(null);

  useEffect(() => push.onTokenRefresh(setRefreshedToken), [push]);

  async function registerDevice() {
    await push.register();
    const token = await push.token();
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    await savePushToken({ token, device: device.getModel(), platform });
    return token;
  }

  useQuery({
    queryKey: ['pushRegistration', sessionIndex, refreshedToken],
    queryFn: registerDevice,
    staleTime: Infinity,
  });
}

/** Sets the badge after every refetch, because a push changes it while the app is suspended. */
export function useUnreadBadge(): void {
  const { crashReporter, push } = useServices();
  const unreadCount = useMe().unread_message_count;
  const { dataUpdatedAt } = useQuery(meQueryOptions);

  useEffect(() => {
    push.setBadgeCount(unreadCount).catch((error: Error) => crashReporter.recordError(error));
  }, [crashReporter, dataUpdatedAt, push, unreadCount]);
}

function openPushTarget({ kind, messageId }: PushEvent): void {
  closeSheets();
  if (messageId === undefined) {
    const tabName = kind === 'missed_call' ? 'Calls' : 'Messages';
    navigationRef.navigate('Tabs', { screen: tabName }, { pop: true });
  } else {
    navigationRef.navigate('MessageDetail', { messageId }, { pop: true });
  }
}

/** Refetches after each push and opens a tapped one. While disabled, `Push` holds the last tap. */
export function usePushRouting(isEnabled: boolean): void {
  const { push } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (isEnabled) {
      return push.onMessage((event) => {
        invalidateResources(queryClient, ['me', 'messages', 'calls']);
        if (event.trigger === 'tapped') {
          openPushTarget(event);
        }
      });
    }
  }, [isEnabled, push, queryClient]);
}
