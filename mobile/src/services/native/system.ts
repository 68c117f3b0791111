import SystemClipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { Linking } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import HapticFeedback from 'react-native-haptic-feedback';

import type { Clipboard, Connectivity, Device, Haptics, Links } from '../types';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export function createConnectivity(): Connectivity {
  // By default iOS polls a Google URL. Only the reachability of our own API matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown, which must not show the offline banner.
    onChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

export const clipboard: Clipboard = {
  copyText: (text) => SystemClipboard.setString(text),
};

export const device: Device = {
  // An iPad runs this iPhone-only app with the phone idiom, so the hardware id decides there.
  isTablet: () => DeviceInfo.isTablet() || DeviceInfo.getDeviceId().startsWith('iPad'),
  getModel: () => DeviceInfo.getModel(),
  getAppVersion: () => DeviceInfo.getVersion(),
};

export const haptics: Haptics = {
  trigger: (kind) => HapticFeedback.trigger(FEEDBACK_TYPES[kind]),
};

export const links: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
