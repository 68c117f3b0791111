import notifee from '../../__mocks__/@notifee/react-native';
import * as messaging from '../../__mocks__/@react-native-firebase/messaging';
import Contacts from '../../__mocks__/react-native-contacts';
import { check } from '../../__mocks__/react-native-permissions';
import { setPlatform } from '../support/nativePlatform';
import {
  MESSAGE_DATA,
  MISSED_CALL_DATA,
  createRegisteredPush,
  emitLibraryEvent,
  unregisterOffline,
} from '../support/nativePush';

async function receiveInBackground(data: object) {
  await emitLibraryEvent(messaging.setBackgroundMessageHandler, { data });
  return notifee.displayNotification.mock.lastCall?.[0];
}

function addContact(displayName: string, number: string) {
  check.mockResolvedValueOnce('granted');
  Contacts.getContactsByPhoneNumber.mockResolvedValueOnce([
    { displayName, phoneNumbers: [{ number }] },
  ]);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
});

test.each([MESSAGE_DATA, MISSED_CALL_DATA])(
  'Android displays a background $kind push on its channel',
  async (data) => {
    await createRegisteredPush();

    expect(await receiveInBackground(data)).toMatchObject({
      id: 'call-1',
      title: data.title,
      body: data.body,
      android: { channelId: data.kind, pressAction: { id: 'default' } },
    });
  },
);

test('iOS does not display a push a second time', async () => {
  setPlatform('ios');
  await createRegisteredPush();

  await emitLibraryEvent(messaging.onMessage, { data: MESSAGE_DATA });

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('a foreground push reaches the listener', async () => {
  const listener = jest.fn();
  (await createRegisteredPush()).onMessage(listener);

  await emitLibraryEvent(messaging.onMessage, { data: MESSAGE_DATA });

  expect(listener).toHaveBeenCalledWith({
    trigger: 'received',
    kind: 'message',
    messageId: 'message-1',
  });
});

test.each([
  ['the name of the matching contact', 'Marco Bianchi', '333 555 0123', 'Marco Bianchi'],
  [
    'a name with markup as plain text',
    'Rossi & <Figli>',
    '+393335550123',
    'Rossi &amp; &lt;Figli&gt;',
  ],
  ['the number when only a longer one matches', 'Sara', '+39333555012345', '333 555 0123'],
])('the title is %s', async (_, contactName, contactNumber, expectedTitle) => {
  await createRegisteredPush();
  addContact(contactName, contactNumber);

  expect(await receiveInBackground(MESSAGE_DATA)).toMatchObject({ title: expectedTitle });
});

test('the address book is not read without permission', async () => {
  await createRegisteredPush();

  await receiveInBackground(MESSAGE_DATA);

  expect(Contacts.getContactsByPhoneNumber).not.toHaveBeenCalled();
});

test('a failed contact lookup still displays the notification', async () => {
  await createRegisteredPush();
  check.mockResolvedValueOnce('granted');
  Contacts.getContactsByPhoneNumber.mockRejectedValueOnce(new Error('Provider unavailable'));

  expect(await receiveInBackground(MESSAGE_DATA)).toMatchObject({ title: '333 555 0123' });
});

test('a push of an unknown kind is ignored', async () => {
  await createRegisteredPush();

  expect(await receiveInBackground({ ...MESSAGE_DATA, kind: 'newsletter' })).toBeUndefined();
});

test('after an offline sign-out Android does not display the former account’s pushes', async () => {
  await unregisterOffline(await createRegisteredPush());

  expect(await receiveInBackground(MESSAGE_DATA)).toBeUndefined();
});

test('the badge shows the unread count', async () => {
  await (await createRegisteredPush()).setBadgeCount(3);

  expect(notifee.setBadgeCount).toHaveBeenCalledWith(3);
});

test('reading every message removes the message notifications only', async () => {
  notifee.getDisplayedNotifications.mockResolvedValueOnce([
    { id: 'call-1', notification: { data: MESSAGE_DATA } },
    { id: 'call-2', notification: { data: MISSED_CALL_DATA } },
  ]);

  await (await createRegisteredPush()).setBadgeCount(0);

  expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([['call-1']]);
});
