import { Linking } from 'react-native';

import SystemClipboard from '../../__mocks__/@react-native-clipboard/clipboard';
import NetInfo from '../../__mocks__/@react-native-community/netinfo';
import DeviceInfo from '../../__mocks__/react-native-device-info';
import HapticFeedback from '../../__mocks__/react-native-haptic-feedback';
import {
  clipboard,
  createConnectivity,
  device,
  haptics,
  links,
} from '../../services/native/system';

test.each([
  [true, true],
  [null, true],
  [false, false],
])('NetInfo isConnected=%s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().onChange(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

test.each([
  { name: 'an iPhone', deviceId: 'iPhone17,3', hasTabletIdiom: false, expected: false },
  {
    name: 'an iPad in compatibility mode',
    deviceId: 'iPad14,3',
    hasTabletIdiom: false,
    expected: true,
  },
  { name: 'an Android tablet', deviceId: 'tangorpro', hasTabletIdiom: true, expected: true },
])('isTablet is $expected on $name', ({ deviceId, hasTabletIdiom, expected }) => {
  DeviceInfo.getDeviceId.mockReturnValue(deviceId);
  DeviceInfo.isTablet.mockReturnValue(hasTabletIdiom);

  expect(device.isTablet()).toBe(expected);
});

test('a dialler URL is opened without asking canOpenURL', async () => {
  await links.openUrl('tel:%23%23004%23');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:%23%23004%23');
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('openUrl rejects when the system refuses the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(links.openUrl('tel:%23%23004%23')).rejects.toThrow('Unable to open URL');
});

test('copied text goes to the system clipboard', () => {
  clipboard.copyText('##004#');

  expect(SystemClipboard.setString).toHaveBeenCalledWith('##004#');
});

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
] as const)('%s feedback triggers %s', (kind, expected) => {
  haptics.trigger(kind);

  expect(HapticFeedback.trigger).toHaveBeenLastCalledWith(expected);
});
