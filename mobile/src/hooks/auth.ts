import { useMutation, useQuery } from '@tanstack/react-query';

import {
  deleteSession,
  refreshAccessToken,
  requestCode,
  verifyCode,
  verifyPassword,
} from '../api/auth';
import { endSession, getAccessToken, replaceAccessToken, startSession } from '../store/session';

const RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

export function useRequestCode({ showErrorToast = true } = {}) {
  return useMutation({ mutationFn: requestCode, meta: { showErrorToast } });
}

export function useSignInWithCode() {
  return useMutation({
    mutationFn: verifyCode,
    onSuccess: startSession,
    meta: { showErrorToast: false },
  });
}

export function useSignInWithPassword() {
  return useMutation({
    mutationFn: verifyPassword,
    onSuccess: startSession,
    meta: { showErrorToast: false },
  });
}

/** Signs out of the device even when the server cannot be told. */
export function useSignOut() {
  return useMutation({
    mutationFn: deleteSession,
    onSettled: endSession,
    meta: { showErrorToast: false },
  });
}

async function renewSession(): Promise<null> {
  const previousToken = getAccessToken();
  replaceAccessToken(previousToken, await refreshAccessToken());
  return null;
}

/** Renews at launch and then daily. As a query, it is retried on foreground and on reconnection. */
export function useSessionRenewal(): void {
  useQuery({ queryKey: ['sessionRenewal'], queryFn: renewSession, staleTime: RENEWAL_INTERVAL_MS });
}
