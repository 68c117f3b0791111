import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { apiClient } from '../api/client';
import type { Services, Unsubscribe } from '../services/types';
import { selectIsOnline, setHasNetwork, useConnectionStore } from '../store/connection';
import { persistSession, persistStore, restoreSession } from '../store/persistence';
import { usePreferencesStore } from '../store/preferences';
import { useSetupStore } from '../store/setup';

function subscribeToAppState(): Unsubscribe {
  const subscription = AppState.addEventListener('change', (appState) =>
    focusManager.setFocused(appState === 'active'),
  );
  return () => subscription.remove();
}

/** Connects the stores and the API client to `services`. Returns true once they are loaded. */
export function useStartup(services: Services): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    apiClient.defaults.baseURL = services.apiUrl;
    const subscriptions = [
      persistStore(usePreferencesStore, services.offlineCache, 'preferences'),
      persistStore(useSetupStore, services.offlineCache, 'setup'),
      useConnectionStore.subscribe((state) => onlineManager.setOnline(selectIsOnline(state))),
      services.connectivity.onChange(setHasNetwork),
      subscribeToAppState(),
    ];
    restoreSession(services).then(() => setIsReady(true));
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [services]);

  useEffect(() => {
    if (isReady) {
      return persistSession(services);
    }
  }, [isReady, services]);

  return isReady;
}
