import { skipToken, useQuery } from '@tanstack/react-query';

import { ACCESS_TOKEN_KEY } from '../../fakes/storage';
import { loadFakeSettings } from '../controls';
import { fetchAccountEmail } from './devServer';

const POLL_INTERVAL_MS = 500;

export type PhoneState = ReturnType<typeof readPhoneState>;

export function getPhoneWindow(): Window {
  const phoneWindow = document.querySelector('iframe')?.contentWindow;
  if (!phoneWindow?.preview) {
    throw new Error('The app has not loaded in the phone frame');
  }
  return phoneWindow;
}

function readPhoneState() {
  const { billing, clipboard, device, links, permissions, push, sharing } =
    getPhoneWindow().preview.fakes;
  return {
    accessToken: localStorage.getItem(ACCESS_TOKEN_KEY),
    deviceType: device.type,
    isConnected: loadFakeSettings().isConnected ?? true,
    lastCopiedText: clipboard.copiedTexts.at(-1),
    lastOpenedUrl: links.openedUrls.at(-1),
    lastSharedItem: sharing.sharedItems.at(-1),
    permissions: { ...permissions.statuses },
    purchaseOutcome: billing.purchaseOutcome,
    pushToken: push.currentToken,
    refusesUrls: links.refusesUrls,
    storeState: billing.storeState,
  };
}

/** Polls the fakes, because the app changes them too, as when it requests a permission. */
export function usePhoneState(): PhoneState | undefined {
  return useQuery({
    queryKey: ['phone'],
    queryFn: readPhoneState,
    refetchInterval: POLL_INTERVAL_MS,
  }).data;
}

export function useSignedInEmail(accessToken: string | null): string | undefined {
  return useQuery({
    queryKey: ['email', accessToken],
    queryFn: accessToken === null ? skipToken : () => fetchAccountEmail(accessToken),
  }).data;
}

export function restartPhone(): void {
  getPhoneWindow().location.reload();
}

/** Restarts the app as a new installation that is signed in with `accessToken`. */
export function reinstallApp(accessToken: string): void {
  // Until the page is hidden, the running app can still write the previous account's data.
  getPhoneWindow().addEventListener('pagehide', () => {
    localStorage.clear();
    localStorage.setItem(ACCESS_TOKEN_KEY, accessToken);
  });
  restartPhone();
}
