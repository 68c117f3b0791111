import type { DeviceContact, PermissionName, PermissionStatus } from '../../src/services/types';
import type { PurchaseOutcome, StoreState } from './billing';
import type { FakeServices } from './index';
import type { DeviceType } from './system';

/** The fakes' controls as JSON, for Jest, Playwright and the dev panel. */
export interface FakeSettings {
  contacts?: DeviceContact[];
  deviceType?: DeviceType;
  isConnected?: boolean;
  permissions?: Partial<Record<PermissionName, PermissionStatus>>;
  promptResult?: PermissionStatus;
  purchaseOutcome?: PurchaseOutcome;
  refusesUrls?: boolean;
  storeState?: StoreState;
}

/** A control that `settings` omits keeps its value. */
export function applyFakeSettings(fakes: FakeServices, settings: FakeSettings): void {
  const { addressBook, billing, connectivity, device, links, permissions } = fakes;
  addressBook.contacts = settings.contacts ?? addressBook.contacts;
  billing.purchaseOutcome = settings.purchaseOutcome ?? billing.purchaseOutcome;
  billing.storeState = settings.storeState ?? billing.storeState;
  device.type = settings.deviceType ?? device.type;
  links.refusesUrls = settings.refusesUrls ?? links.refusesUrls;
  permissions.promptResult = settings.promptResult ?? permissions.promptResult;
  Object.assign(permissions.statuses, settings.permissions);
  if (settings.isConnected !== undefined) {
    connectivity.setConnected(settings.isConnected);
  }
}
