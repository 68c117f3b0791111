import { create } from 'zustand';

interface ConnectionState {
  hasNetwork: boolean;
  /** Whether the latest request reached a working server. */
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export function selectIsOnline(state: ConnectionState): boolean {
  return state.hasNetwork && state.isServerReachable;
}

export function useIsOnline(): boolean {
  return useConnectionStore(selectIsOnline);
}

/** A failure on the previous network says nothing about the server on the new one. */
export function setHasNetwork(hasNetwork: boolean): void {
  useConnectionStore.setState({ hasNetwork, isServerReachable: true });
}

export function setServerReachable(isServerReachable: boolean): void {
  useConnectionStore.setState({ isServerReachable });
}
