import { create } from 'zustand';

import { FORWARDING_CONDITIONS, type ForwardingCondition } from '../utils/forwardingCodes';

interface SetupState {
  /** Keeps the wizard open after the service number is assigned. */
  isInProgress: boolean;
  /** The conditions whose code the user confirmed. Only the carrier knows the real state. */
  dialledConditions: ForwardingCondition[];
  /** Null until the user chooses, because the default depends on the network. */
  noAnswerDelaySeconds: number | null;
}

/** Progress of the line's setup. It survives a restart and is reset at sign-out. */
export const useSetupStore = create<SetupState>(() => ({
  isInProgress: false,
  dialledConditions: [],
  noAnswerDelaySeconds: null,
}));

/** Returns the first condition whose code is still to be dialled. */
export function selectNextCondition(state: SetupState): ForwardingCondition | undefined {
  return FORWARDING_CONDITIONS.find((condition) => !state.dialledConditions.includes(condition));
}

export function openWizard(): void {
  useSetupStore.setState({ isInProgress: true });
}

export function closeWizard(): void {
  useSetupStore.setState({ isInProgress: false });
}

export function markConditionDialled(condition: ForwardingCondition): void {
  useSetupStore.setState(({ dialledConditions }) => ({
    dialledConditions: [...new Set([...dialledConditions, condition])],
  }));
}

export function clearDialledConditions(): void {
  useSetupStore.setState({ dialledConditions: [] });
}

/** The delay is part of the no-answer code, which therefore has to be dialled again. */
export function setNoAnswerDelay(noAnswerDelaySeconds: number): void {
  useSetupStore.setState(({ dialledConditions }) => ({
    noAnswerDelaySeconds,
    dialledConditions: dialledConditions.filter((condition) => condition !== 'noAnswer'),
  }));
}

export function endSetup(): void {
  useSetupStore.setState(useSetupStore.getInitialState());
}
