import { create } from 'zustand';

interface SessionState {
  accessToken: string | null;
  /** Increases with each new server session, but not when a session's token is renewed. */
  sessionIndex: number;
  /** Whether the last session ended because the server refused its token. */
  isExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  accessToken: null,
  sessionIndex: 0,
  isExpired: false,
}));

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.accessToken !== null);
}

export function getAccessToken(): string | null {
  return useSessionStore.getState().accessToken;
}

export function startSession(accessToken: string): void {
  useSessionStore.setState(({ sessionIndex }) => ({
    accessToken,
    sessionIndex: sessionIndex + 1,
    isExpired: false,
  }));
}

/** Does nothing when the session of `previousToken` ended while it was being renewed. */
export function replaceAccessToken(previousToken: string | null, accessToken: string): void {
  if (getAccessToken() === previousToken) {
    useSessionStore.setState({ accessToken });
  }
}

/** Returns to Welcome, which removes the account's data from the device. */
export function endSession(): void {
  useSessionStore.setState({ accessToken: null, isExpired: false });
}

export function expireSession(): void {
  if (getAccessToken() !== null) {
    useSessionStore.setState({ accessToken: null, isExpired: true });
  }
}
