import notifee from '../../__mocks__/@notifee/react-native';
import * as messaging from '../../__mocks__/@react-native-firebase/messaging';
import { createRegisteredPush, emitLibraryEvent, unregisterOffline } from '../support/nativePush';

beforeEach(() => {
  jest.clearAllMocks();
});

test('registering creates an Italian channel for each kind of push', async () => {
  await createRegisteredPush();

  expect(notifee.createChannels.mock.lastCall[0]).toMatchObject([
    { id: 'message', name: 'Nuovi messaggi' },
    { id: 'missed_call', name: 'Chiamate perse' },
    { id: 'subscription_expired', name: 'Abbonamento' },
  ]);
});

test('the token comes from Firebase', async () => {
  messaging.getToken.mockResolvedValueOnce('fcm-token');

  expect(await (await createRegisteredPush()).token()).toBe('fcm-token');
});

test('a refreshed token reaches the listener', async () => {
  const listener = jest.fn();
  (await createRegisteredPush()).onTokenRefresh(listener);

  emitLibraryEvent(messaging.onTokenRefresh, 'new-token');

  expect(listener).toHaveBeenCalledWith('new-token');
});

test('unregistering removes the token, the notifications and the badge', async () => {
  await (await createRegisteredPush()).unregister();

  expect(messaging.deleteToken).toHaveBeenCalled();
  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalled();
  expect(notifee.setBadgeCount).toHaveBeenCalledWith(0);
});

test('an offline sign-out unregisters from APNs, whose alerts iOS displays by itself', async () => {
  const push = await createRegisteredPush();
  expect(messaging.isDeviceRegisteredForRemoteMessages()).toBe(true);

  await unregisterOffline(push);

  expect(messaging.isDeviceRegisteredForRemoteMessages()).toBe(false);
});

test('the next sign-in registers with APNs again', async () => {
  const push = await createRegisteredPush();
  await push.unregister();

  await push.register();

  expect(messaging.isDeviceRegisteredForRemoteMessages()).toBe(true);
});
