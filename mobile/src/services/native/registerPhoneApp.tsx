import { type ComponentType, useMemo } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from '../../../app.json';
import type { OfflineCache, Services } from '../types';
import { type RemoteServices, createDeviceServices } from './deviceServices';
import { OfflineCacheLoader } from './OfflineCacheLoader';

/** Registers `App` with the device's adapters and the entry point's remote services. */
export function registerPhoneApp(
  App: ComponentType<{ services: Services }>,
  getRemoteServices: (offlineCache: OfflineCache) => RemoteServices,
): void {
  function AppWithServices({ offlineCache }: { offlineCache: OfflineCache }) {
    const services = useMemo(
      () => ({ ...createDeviceServices(), ...getRemoteServices(offlineCache), offlineCache }),
      [offlineCache],
    );
    return <App services={services} />;
  }

  function PhoneRoot() {
    return (
      <OfflineCacheLoader>
        {(offlineCache) => <AppWithServices offlineCache={offlineCache} />}
      </OfflineCacheLoader>
    );
  }

  AppRegistry.registerComponent(appName, () => PhoneRoot);
}
