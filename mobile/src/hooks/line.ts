import { useMutation } from '@tanstack/react-query';

import { reportForwardingDeactivated, updateLine } from '../api/line';
import type { Me } from '../api/me';
import { clearDialledConditions, useSetupStore } from '../store/setup';
import {
  DEFAULT_NO_ANSWER_DELAY_SECONDS,
  MAX_NO_ANSWER_DELAY_SECONDS,
} from '../utils/forwardingCodes';
import { useMe, useSetMe } from './me';

/** Returns the `onSuccess` of a mutation after which the codes have to be dialled again. */
function useResetForwarding(): (me: Me) => Promise<void> {
  const setMe = useSetMe();
  return (me) => {
    clearDialledConditions();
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
  return useMutation({ mutationFn: reportForwardingDeactivated, onSuccess: resetForwarding });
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
