import { deleteToken } from '../../__mocks__/@react-native-firebase/messaging';
import { createPush } from '../../services/native/push';
import type { Push } from '../../services/types';

export const MESSAGE_DATA = {
  kind: 'message',
  notification_id: 'call-1',
  title: '333 555 0123',
  body: 'Ti ha lasciato un messaggio.',
  message_id: 'message-1',
  caller_number: '+393335550123',
  unread_count: '1',
};

export const MISSED_CALL_DATA = {
  kind: 'missed_call',
  notification_id: 'call-1',
  title: 'Numero privato',
  body: 'Ti ha chiamato.',
  unread_count: '0',
};

export async function createRegisteredPush() {
  const push = createPush();
  await push.register();
  return push;
}

export async function unregisterOffline(push: Push) {
  deleteToken.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
  await expect(push.unregister()).rejects.toThrow('SERVICE_NOT_AVAILABLE');
}

/** Invokes the listener that was last passed to the library function `subscribe`. */
export function emitLibraryEvent(subscribe: jest.Mock, event: unknown) {
  return subscribe.mock.lastCall.at(-1)(event);
}
