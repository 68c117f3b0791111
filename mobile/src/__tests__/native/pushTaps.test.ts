import { waitFor } from '@testing-library/react-native';

import notifee, { EventType } from '../../__mocks__/@notifee/react-native';
import * as messaging from '../../__mocks__/@react-native-firebase/messaging';
import { createPush } from '../../services/native/push';
import { MESSAGE_DATA, MISSED_CALL_DATA, emitLibraryEvent } from '../support/nativePush';

const MESSAGE_TAP = { trigger: 'tapped', kind: 'message', messageId: 'message-1' };

const listener = jest.fn();

function buildNotifeeEvent(data: object, type = EventType.PRESS) {
  return { type, detail: { notification: { data } } };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['notifee in the foreground', notifee.onForegroundEvent, buildNotifeeEvent(MESSAGE_DATA)],
  ['notifee in the background', notifee.onBackgroundEvent, buildNotifeeEvent(MESSAGE_DATA)],
  ['Firebase', messaging.onNotificationOpenedApp, { data: MESSAGE_DATA }],
])('a tap reported by %s reaches the listener', (_, subscribe, event) => {
  createPush().onMessage(listener);

  emitLibraryEvent(subscribe, event);

  expect(listener.mock.calls).toEqual([[MESSAGE_TAP]]);
});

test.each([
  ['notifee', notifee.getInitialNotification, { notification: { data: MESSAGE_DATA } }],
  ['Firebase', messaging.getInitialNotification, { data: MESSAGE_DATA }],
])('a cold-start tap reported by %s reaches the listener', async (_, getInitial, notification) => {
  getInitial.mockResolvedValueOnce(notification);

  createPush().onMessage(listener);

  await waitFor(() => expect(listener.mock.calls).toEqual([[MESSAGE_TAP]]));
});

test('a tap reported by both libraries is delivered once', () => {
  createPush().onMessage(listener);

  emitLibraryEvent(messaging.onNotificationOpenedApp, { data: MESSAGE_DATA });
  emitLibraryEvent(notifee.onForegroundEvent, buildNotifeeEvent(MESSAGE_DATA));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a tap before the app has mounted goes to the first listener only', () => {
  const push = createPush();
  const laterListener = jest.fn();
  emitLibraryEvent(notifee.onBackgroundEvent, buildNotifeeEvent(MESSAGE_DATA));

  push.onMessage(listener);
  push.onMessage(laterListener);

  expect(listener.mock.calls).toEqual([[MESSAGE_TAP]]);
  expect(laterListener).not.toHaveBeenCalled();
});

test('a late message opens although the missed call with its id was tapped', () => {
  createPush().onMessage(listener);
  emitLibraryEvent(notifee.onForegroundEvent, buildNotifeeEvent(MISSED_CALL_DATA));

  emitLibraryEvent(notifee.onForegroundEvent, buildNotifeeEvent(MESSAGE_DATA));

  expect(listener).toHaveBeenLastCalledWith(MESSAGE_TAP);
});

test('dismissing a notification is not a tap', () => {
  createPush().onMessage(listener);

  emitLibraryEvent(notifee.onForegroundEvent, buildNotifeeEvent(MESSAGE_DATA, EventType.DISMISSED));

  expect(listener).not.toHaveBeenCalled();
});

test('an unsubscribed listener receives no tap', () => {
  const unsubscribe = createPush().onMessage(listener);

  unsubscribe();
  emitLibraryEvent(notifee.onForegroundEvent, buildNotifeeEvent(MESSAGE_DATA));

  expect(listener).not.toHaveBeenCalled();
});
