import { useMutation, useQueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '../api/ApiError';
import { useServices } from '../services/context';
import type { PaidPlan, StoreTransaction } from '../services/types';
import { getActivePlan } from '../utils/subscription';
import { applyTimeout } from '../utils/timeout';
import { availabilityQueryOptions } from './subscription';
import { isRegistrationRetryable, useCompleteTransaction } from './useCompleteTransaction';
import { PURCHASE_RECOVERY_QUERY_KEY } from './usePurchaseRecovery';

// Includes the time that the user spends in the store's payment sheet.
const CHECKOUT_TIMEOUT_MS = 60_000;

type CheckoutRequest = { kind: 'purchase'; plan: PaidPlan } | { kind: 'restore' };

export type CheckoutOutcome =
  | 'active'
  /** The store applies the new plan at the next renewal. */
  | 'scheduled'
  /** Paid, but not yet registered with the server. */
  | 'unregistered'
  | 'pending'
  | 'cancelled'
  | 'refused'
  | 'noSubscription';

export type Checkout = ReturnType<typeof useCheckout>;

/** Buys or restores a plan. A purchase that the store confirms after the timeout still completes. */
export function useCheckout() {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const completeTransaction = useCompleteTransaction();

  async function activatePlan(
    transaction: StoreTransaction,
    expectedPlan?: PaidPlan,
  ): Promise<CheckoutOutcome> {
    try {
      const activePlan = getActivePlan(await completeTransaction(transaction));
      if (activePlan === null) {
        return 'noSubscription';
      }
      return expectedPlan === undefined || activePlan === expectedPlan ? 'active' : 'scheduled';
    } catch (error) {
      if (!isRegistrationRetryable(error)) {
        throw error;
      }
      queryClient.invalidateQueries({ queryKey: PURCHASE_RECOVERY_QUERY_KEY });
      return hasErrorCode(error, 'transaction_pending') ? 'pending' : 'unregistered';
    }
  }

  /** Resolves to null, without a payment, when no service number is available. */
  async function purchasePlan(plan: PaidPlan): Promise<CheckoutOutcome | null> {
    // This request also prevents a payment while the server is unreachable.
    if (!(await queryClient.fetchQuery(availabilityQueryOptions))) {
      return null;
    }
    const result = await billing.purchase(plan);
    return result.status === 'success' ? activatePlan(result.transaction, plan) : result.status;
  }

  async function restorePlan(): Promise<CheckoutOutcome> {
    const transaction = await billing.restore();
    return transaction === null ? 'noSubscription' : activatePlan(transaction);
  }

  return useMutation({
    mutationFn: (request: CheckoutRequest) =>
      applyTimeout(
        request.kind === 'purchase' ? purchasePlan(request.plan) : restorePlan(),
        CHECKOUT_TIMEOUT_MS,
      ),
    meta: { showErrorToast: false },
  });
}
