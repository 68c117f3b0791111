import { create } from 'zustand';

interface SetupState {
  /** Keeps the wizard open after the service number is assigned. */
  isInProgress: boolean;
}

/** Progress of the setup wizard. It survives a restart and is reset at sign-out. */
export const useSetupStore = create<SetupState>(() => ({ isInProgress: false }));

export function startSetup(): void {
  useSetupStore.setState({ isInProgress: true });
}

export function endSetup(): void {
  useSetupStore.setState(useSetupStore.getInitialState());
}
