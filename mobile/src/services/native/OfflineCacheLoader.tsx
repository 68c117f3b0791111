import { type Realm, RealmProvider, useRealm } from '@realm/react';
import { type ReactNode, useEffect, useMemo, useState } from 'react';

import type { OfflineCache } from '../types';
import { createOfflineCache, prepareRealmConfiguration } from './offlineCache';

interface OfflineCacheLoaderProps {
  children(offlineCache: OfflineCache): ReactNode;
}

function RealmConsumer({ children }: OfflineCacheLoaderProps) {
  const realm = useRealm();
  const offlineCache = useMemo(() => createOfflineCache(realm), [realm]);
  return children(offlineCache);
}

/** Renders `children` once the encrypted Realm is open. */
export function OfflineCacheLoader({ children }: OfflineCacheLoaderProps) {
  const [configuration, setConfiguration] = useState<Realm.Configuration | null>(null);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    prepareRealmConfiguration().then(setConfiguration, setError);
  }, []);

  if (error) {
    throw error;
  }
  if (!configuration) {
    return null;
  }
  return (
    <RealmProvider {...configuration}>
      <RealmConsumer>{children}</RealmConsumer>
    </RealmProvider>
  );
}
