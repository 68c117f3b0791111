import type {
  Billing,
  OfflineCache,
  PaidPlan,
  StorePlan,
  StoreTransaction,
} from '../../src/services/types';
import { createEmitter } from './emitter';

const ENTITLEMENT_KEY = 'dev.entitlement';
const PLANS: StorePlan[] = [
  { plan: 'premium_year', displayPrice: '29,99 €', price: 29.99, currencyCode: 'EUR' },
  { plan: 'premium_month', displayPrice: '3,99 €', price: 3.99, currencyCode: 'EUR' },
  { plan: 'basic_year', displayPrice: '9,99 €', price: 9.99, currencyCode: 'EUR' },
];

/** `unreachable` rejects and `unresponsive` never settles. */
type StoreFailure = 'unreachable' | 'unresponsive';
export type StoreState = 'available' | StoreFailure;
export type PurchaseOutcome = 'success' | 'cancelled' | 'pending' | 'refused' | StoreFailure;

export interface FakeBilling extends Billing {
  /** Applies to every method that returns a promise. */
  storeState: StoreState;
  purchaseOutcome: PurchaseOutcome;
  accountId: string | null;
  finishedTransactions: StoreTransaction[];
  setEntitlement(transaction: StoreTransaction): void;
  /** Completes the last pending purchase, if any, and reports it through `onTransaction`. */
  approvePendingPurchase(): void;
}

/** Builds a transaction that the dev server's fake store accepts. */
export function buildTransaction(plan: PaidPlan): StoreTransaction {
  const uniqueId = `${Date.now()}-${Math.random().toString(36).slice(2)}`;
  return { store: 'apple', transactionId: `dev:${plan}:${uniqueId}` };
}

function simulateFailure(failure: StoreFailure): Promise<never> {
  return failure === 'unreachable'
    ? Promise.reject(new Error('The fake store is unreachable'))
    : new Promise(() => {});
}

/** `storage` keeps the entitlement across restarts, as a store account does. */
export function createFakeBilling(storage: OfflineCache): FakeBilling {
  const transactions = createEmitter<StoreTransaction>();
  let pendingPlan: PaidPlan | null = null;

  async function connectToStore() {
    if (billing.storeState !== 'available') {
      await simulateFailure(billing.storeState);
    }
  }

  async function readEntitlement(): Promise<StoreTransaction | null> {
    await connectToStore();
    return JSON.parse(storage.getItem(ENTITLEMENT_KEY) ?? 'null');
  }

  function completePurchase(plan: PaidPlan): StoreTransaction {
    const transaction = buildTransaction(plan);
    billing.setEntitlement(transaction);
    return transaction;
  }

  const billing: FakeBilling = {
    store: 'apple',
    storeState: 'available',
    purchaseOutcome: 'success',
    accountId: null,
    finishedTransactions: [],
    setAccountId(accountId) {
      billing.accountId = accountId;
    },
    async getPlans() {
      await connectToStore();
      return PLANS;
    },
    async purchase(plan) {
      await connectToStore();
      const outcome = billing.purchaseOutcome;
      if (outcome === 'unreachable' || outcome === 'unresponsive') {
        return simulateFailure(outcome);
      }
      pendingPlan = outcome === 'pending' ? plan : null;
      return outcome === 'success'
        ? { status: outcome, transaction: completePurchase(plan) }
        : { status: outcome };
    },
    restore: readEntitlement,
    currentEntitlement: readEntitlement,
    async finishTransaction(transaction) {
      await connectToStore();
      billing.finishedTransactions.push(transaction);
    },
    onTransaction: transactions.subscribe,
    setEntitlement: (transaction) => storage.setItem(ENTITLEMENT_KEY, JSON.stringify(transaction)),
    approvePendingPurchase() {
      if (pendingPlan !== null) {
        transactions.emit(completePurchase(pendingPlan));
        pendingPlan = null;
      }
    },
  };
  return billing;
}
