import { create } from 'zustand';

import type { ForwardingCondition } from '../utils/forwardingCodes';

interface SetupState {
  /** Keeps the wizard open after the service number is assigned. */
  isInProgress: boolean;
  /** The codes that the user confirmed. Only the carrier knows the real state. */
  dialledCodes: Partial<Record<ForwardingCondition, string>>;
  /** Null until the user chooses, because the default depends on the network. */
  noAnswerDelaySeconds: number | null;
}

/** Progress of the line's setup. It survives a restart and is reset at sign-out. */
export const useSetupStore = create<SetupState>(() => ({
  isInProgress: false,
  dialledCodes: {},
  noAnswerDelaySeconds: null,
}));

export function openWizard(): void {
  useSetupStore.setState({ isInProgress: true });
}

export function closeWizard(): void {
  useSetupStore.setState({ isInProgress: false });
}

export function markCodeDialled(condition: ForwardingCondition, code: string): void {
  useSetupStore.setState(({ dialledCodes }) => ({
    dialledCodes: { ...dialledCodes, [condition]: code },
  }));
}

export function clearDialledCodes(): void {
  useSetupStore.setState({ dialledCodes: {} });
}

export function setNoAnswerDelay(noAnswerDelaySeconds: number): void {
  useSetupStore.setState({ noAnswerDelaySeconds });
}

export function endSetup(): void {
  useSetupStore.setState(useSetupStore.getInitialState());
}
