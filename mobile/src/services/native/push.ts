import {
  type RemoteMessage,
  deleteToken,
  getInitialNotification,
  getMessaging,
  getToken,
  isAutoInitEnabled,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  registerDeviceForRemoteMessages,
  setAutoInitEnabled,
  setBackgroundMessageHandler,
  unregisterDeviceForRemoteMessages,
} from '@react-native-firebase/messaging';
import { Platform } from 'react-native';

import type { Push, PushEvent } from '../types';
import { createEventChannel } from './eventChannel';
import {
  clearNotifications,
  createNotificationChannels,
  displayNotification,
  getLaunchNotificationData,
  onNotificationTap,
  updateBadge,
} from './notifications';
import { parsePushPayload } from './pushPayload';

/** Call while the bundle loads: Android runs the background handlers without mounting the app. */
export function createPush(): Push {
  const messaging = getMessaging();
  const events = createEventChannel<PushEvent>();
  const handledTapKeys = new Set<string>();

  async function handleMessage({ data }: RemoteMessage): Promise<void> {
    const payload = parsePushPayload(data);
    // Auto-init is a persisted flag that is on between `register` and `unregister`. After an
    // offline sign-out the token is still valid, so the former account's pushes keep arriving.
    if (!payload || !isAutoInitEnabled(messaging)) {
      return;
    }
    events.emit({ trigger: 'received', kind: payload.kind, messageId: payload.message_id });
    // Android receives data only, whereas iOS displays the server's APNs alert itself.
    if (Platform.OS === 'android') {
      await displayNotification(payload);
    }
  }

  function handleTap(data: unknown): void {
    const payload = parsePushPayload(data);
    if (!payload) {
      return;
    }
    // One tap can arrive from Firebase and from notifee, as an event and as the launch notification.
    const tapKey = `${payload.kind}:${payload.notification_id}`;
    if (!handledTapKeys.has(tapKey)) {
      handledTapKeys.add(tapKey);
      events.emitOrBuffer({ trigger: 'tapped', kind: payload.kind, messageId: payload.message_id });
    }
  }

  setBackgroundMessageHandler(messaging, handleMessage);
  onMessage(messaging, handleMessage);
  onNotificationOpenedApp(messaging, ({ data }) => handleTap(data));
  onNotificationTap(handleTap);

  return {
    async register() {
      await createNotificationChannels();
      await setAutoInitEnabled(messaging, true);
      await registerDeviceForRemoteMessages(messaging);
    },

    token: () => getToken(messaging),

    onMessage(listener) {
      // Android reads the launch notification from the activity, which may not exist at load time.
      getLaunchNotificationData().then(handleTap);
      getInitialNotification(messaging).then((message) => handleTap(message?.data));
      return events.subscribe(listener);
    },

    onTokenRefresh: (listener) => onTokenRefresh(messaging, listener),

    setBadgeCount: updateBadge,

    async unregister() {
      await setAutoInitEnabled(messaging, false);
      // iOS displays an alert without running the app, so `handleMessage` cannot suppress it.
      await unregisterDeviceForRemoteMessages(messaging);
      await clearNotifications();
      // Last, because it is the only step that needs the network.
      await deleteToken(messaging);
    },
  };
}
