import type { StoreApi } from 'zustand';

import type { OfflineCache, Services, Unsubscribe } from '../services/types';
import { useSessionStore } from './session';

/** Loads `store` from `offlineCache` and saves each later change under `key`. */
export function persistStore<State>(
  store: StoreApi<State>,
  offlineCache: OfflineCache,
  key: string,
): Unsubscribe {
  const savedState: Partial<State> = JSON.parse(offlineCache.getItem(key) ?? '{}');
  store.setState({ ...store.getInitialState(), ...savedState });
  return store.subscribe((state) => offlineCache.setItem(key, JSON.stringify(state)));
}

/** An unreadable keychain leaves the user signed out, and the stored token untouched. */
export async function restoreSession({ tokenStorage, crashReporter }: Services): Promise<void> {
  const accessToken = await tokenStorage.loadToken().catch((error: Error) => {
    crashReporter.recordError(error);
    return null;
  });
  useSessionStore.setState({ accessToken, isExpired: false });
}

/** Mirrors each change of the access token to the keychain. */
export function persistSession({ tokenStorage, crashReporter }: Services): Unsubscribe {
  return useSessionStore.subscribe(({ accessToken }, previousState) => {
    if (accessToken !== previousState.accessToken) {
      const write =
        accessToken === null ? tokenStorage.removeToken() : tokenStorage.saveToken(accessToken);
      write.catch((error: Error) => crashReporter.recordError(error));
    }
  });
}
