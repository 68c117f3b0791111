import { useQueryClient } from '@tanstack/react-query';

import { ApiError, hasErrorCode } from '../api/ApiError';
import { registerPurchase, type Subscription } from '../api/subscription';
import { useServices } from '../services/context';
import type { StoreTransaction } from '../services/types';
import { useSetMe } from './me';

/** Skips the request when `transaction` was completed within the last `maxAgeMs`. */
type CompleteTransaction = (
  transaction: StoreTransaction,
  maxAgeMs?: number,
) => Promise<Subscription>;

/** Whether the server may still accept the transaction whose registration failed with `error`. */
export function isRegistrationRetryable(error: unknown): boolean {
  return (
    error instanceof ApiError && !hasErrorCode(error, 'invalid_transaction', 'transaction_in_use')
  );
}

/** Returns a function that registers a transaction with the server and then finishes it. */
export function useCompleteTransaction(): CompleteTransaction {
  const { billing, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const setMe = useSetMe();

  async function submitTransaction(transaction: StoreTransaction) {
    const me = await registerPurchase(transaction);
    await setMe(me);
    // The plan is active either way, and the store delivers an unfinished transaction again.
    billing
      .finishTransaction(transaction)
      .catch((error: Error) => crashReporter.recordError(error));
    return me.subscription;
  }

  // As a query, a transaction that the paywall and the recovery report together is sent once.
  return (transaction, maxAgeMs = 0) =>
    queryClient.fetchQuery({
      queryKey: ['transaction', transaction],
      queryFn: () => submitTransaction(transaction),
      staleTime: maxAgeMs,
      gcTime: Infinity,
    });
}
