import type { PermissionName, Permissions, PermissionStatus } from '../../src/services/types';

export interface FakePermissions extends Permissions {
  statuses: Record<PermissionName, PermissionStatus>;
  /** The status of a `requestable` permission after its prompt. */
  promptResult: PermissionStatus;
  openSettingsCount: number;
}

export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    statuses: { microphone: 'granted', contacts: 'granted', notifications: 'granted' },
    promptResult: 'granted',
    openSettingsCount: 0,
    getStatus: async (name) => permissions.statuses[name],
    async request(name) {
      if (permissions.statuses[name] === 'requestable') {
        permissions.statuses[name] = permissions.promptResult;
      }
      return permissions.statuses[name];
    },
    async openSettings() {
      permissions.openSettingsCount += 1;
    },
  };
  return permissions;
}
