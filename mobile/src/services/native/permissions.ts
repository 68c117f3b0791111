import { Platform } from 'react-native';
import {
  PERMISSIONS,
  type Permission,
  type PermissionStatus as SystemStatus,
  check,
  checkNotifications,
  openSettings,
  request,
  requestNotifications,
} from 'react-native-permissions';

import type { PermissionName, PermissionStatus, Permissions } from '../types';

const STATUS_BY_SYSTEM_STATUS: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  // The user has shared a subset of the contacts.
  limited: 'granted',
  denied: 'requestable',
  blocked: 'denied',
  unavailable: 'denied',
};

function getSystemPermission(name: 'microphone' | 'contacts'): Permission {
  const { ANDROID, IOS } = PERMISSIONS;
  const systemPermissions =
    Platform.OS === 'ios'
      ? { microphone: IOS.MICROPHONE, contacts: IOS.CONTACTS }
      : { microphone: ANDROID.RECORD_AUDIO, contacts: ANDROID.READ_CONTACTS };
  return systemPermissions[name];
}

async function checkSystemStatus(name: PermissionName): Promise<SystemStatus> {
  return name === 'notifications'
    ? (await checkNotifications()).status
    : check(getSystemPermission(name));
}

async function requestSystemStatus(name: PermissionName): Promise<SystemStatus> {
  return name === 'notifications'
    ? (await requestNotifications(['alert', 'badge', 'sound'])).status
    : request(getSystemPermission(name));
}

export function createPermissions(): Permissions {
  // Android reveals a permanent denial only in the result of a request, never in a check.
  const permanentDenials = new Set<PermissionName>();

  return {
    async getStatus(name) {
      const status = STATUS_BY_SYSTEM_STATUS[await checkSystemStatus(name)];
      return status === 'requestable' && permanentDenials.has(name) ? 'denied' : status;
    },

    async request(name) {
      const status = STATUS_BY_SYSTEM_STATUS[await requestSystemStatus(name)];
      if (status === 'denied') {
        permanentDenials.add(name);
      }
      return status;
    },

    openSettings() {
      // The user may choose "Ask every time" there, which makes a permission requestable again.
      permanentDenials.clear();
      return openSettings();
    },
  };
}
