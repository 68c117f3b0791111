import { useMutation } from '@tanstack/react-query';

import { reportForwardingDeactivated, updateLine } from '../api/line';
import type { Me } from '../api/me';
import { clearDialledCodes, useSetupStore } from '../store/setup';
import {
  buildForwardingCode,
  DEFAULT_NO_ANSWER_DELAY_SECONDS,
  FORWARDING_CONDITIONS,
  MAX_NO_ANSWER_DELAY_SECONDS,
  type ForwardingCondition,
} from '../utils/forwardingCodes';
import { useMe, useSetMe } from './me';

/** Returns the `onSuccess` of a mutation after which the codes have to be dialled again. */
function useResetForwarding(): (me: Me) => Promise<void> {
  const setMe = useSetMe();
  return (me) => {
    clearDialledCodes();
    return setMe(me);
  };
}

export function useUpdateLine() {
  const resetForwarding = useResetForwarding();
  return useMutation({
    mutationFn: updateLine,
    onSuccess: resetForwarding,
    meta: { showErrorToast: false },
  });
}

export function useReportForwardingDeactivated() {
  const resetForwarding = useResetForwarding();
  return useMutation({
    mutationFn: reportForwardingDeactivated,
    onSuccess: resetForwarding,
    meta: { showErrorToast: false },
  });
}

export function useIsOnDelayedNetwork(): boolean {
  const { network, delayed_network } = useMe();
  return network !== null && network === delayed_network;
}

export function useNoAnswerDelaySeconds(): number {
  const chosenDelaySeconds = useSetupStore((state) => state.noAnswerDelaySeconds);
  const isOnDelayedNetwork = useIsOnDelayedNetwork();
  const defaultDelaySeconds = isOnDelayedNetwork
    ? MAX_NO_ANSWER_DELAY_SECONDS
    : DEFAULT_NO_ANSWER_DELAY_SECONDS;
  return chosenDelaySeconds ?? defaultDelaySeconds;
}

export interface ForwardingCode {
  condition: ForwardingCondition;
  code: string;
  /** False again when a new delay or service number changes `code`. */
  isDialled: boolean;
}

/** Returns no codes until the account has a service number. */
export function useForwardingCodes(): ForwardingCode[] {
  const serviceNumber = useMe().service_number;
  const delaySeconds = useNoAnswerDelaySeconds();
  const dialledCodes = useSetupStore((state) => state.dialledCodes);

  if (serviceNumber === null) {
    return [];
  }
  return FORWARDING_CONDITIONS.map((condition) => {
    const code = buildForwardingCode(condition, serviceNumber, delaySeconds);
    return { condition, code, isDialled: dialledCodes[condition] === code };
  });
}
