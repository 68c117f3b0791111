import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/context';
import type { StoreTransaction } from '../services/types';
import { useMe } from './me';
import { isRegistrationRetryable, useCompleteTransaction } from './useCompleteTransaction';

export const PURCHASE_RECOVERY_QUERY_KEY = ['purchaseRecovery'];

const RETRY_INTERVAL_MS = 30_000;
// Each registration costs the server a request to the store.
const REGISTRATION_MAX_AGE_MS = 60 * 60 * 1000;

/**
 * Completes the purchases that the paywall did not: those paid just before the app was killed or
 * while the server was unreachable, and those that the store approves later. It reads the store
 * at launch, on foreground and on reconnection.
 */
export function usePurchaseRecovery(): void {
  const { billing } = useServices();
  const accountId = useMe().id;
  const completeTransaction = useCompleteTransaction();

  async function recoverPurchase() {
    const transaction = await billing.currentEntitlement();
    return transaction && completeTransaction(transaction, REGISTRATION_MAX_AGE_MS);
  }

  const { refetch } = useQuery({
    queryKey: PURCHASE_RECOVERY_QUERY_KEY,
    queryFn: recoverPurchase,
    staleTime: 0,
    refetchInterval: ({ state }) => isRegistrationRetryable(state.error) && RETRY_INTERVAL_MS,
  });

  // After a failure the query takes over, because it retries.
  const handleTransaction = useEffectEvent((transaction: StoreTransaction) => {
    completeTransaction(transaction).catch(() => refetch());
  });

  useEffect(() => {
    billing.setAccountId(accountId);
    return billing.onTransaction((transaction) => handleTransaction(transaction));
  }, [accountId, billing]);
}
