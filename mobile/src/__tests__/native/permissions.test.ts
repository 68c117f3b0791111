import {
  check,
  checkNotifications,
  request,
  requestNotifications,
} from '../../__mocks__/react-native-permissions';
import { createPermissions } from '../../services/native/permissions';
import { setPlatform } from '../support/nativePlatform';

async function denyMicrophonePermanently() {
  const permissions = createPermissions();
  request.mockResolvedValueOnce('blocked');
  await permissions.request('microphone');
  return permissions;
}

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('the system status %s is %s', async (systemStatus, expected) => {
  check.mockResolvedValueOnce(systemStatus);

  expect(await createPermissions().getStatus('contacts')).toBe(expected);
});

test.each([
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['ios', 'contacts', 'ios.permission.CONTACTS'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
  ['android', 'contacts', 'android.permission.READ_CONTACTS'],
] as const)('on %s, %s is requested as %s', async (platform, name, expected) => {
  setPlatform(platform);

  await createPermissions().request(name);

  expect(request).toHaveBeenLastCalledWith(expected);
});

test('notifications are requested with alert, badge and sound', async () => {
  requestNotifications.mockResolvedValueOnce({ status: 'granted' });

  expect(await createPermissions().request('notifications')).toBe('granted');
  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'badge', 'sound']);
});

test('notifications that are off in system settings are denied', async () => {
  checkNotifications.mockResolvedValueOnce({ status: 'blocked' });

  expect(await createPermissions().getStatus('notifications')).toBe('denied');
});

test('a permanent denial persists although Android’s check does not report it', async () => {
  const permissions = await denyMicrophonePermanently();
  check.mockResolvedValueOnce('denied');

  expect(await permissions.getStatus('microphone')).toBe('denied');
});

test('a permission granted in system settings overrides a permanent denial', async () => {
  const permissions = await denyMicrophonePermanently();
  check.mockResolvedValueOnce('granted');

  expect(await permissions.getStatus('microphone')).toBe('granted');
});

test('a permission can be requested again after a visit to system settings', async () => {
  const permissions = await denyMicrophonePermanently();

  await permissions.openSettings();

  expect(await permissions.getStatus('microphone')).toBe('requestable');
});
