import { Platform } from 'react-native';

import type { Billing, PaidPlan, StoreTransaction } from '../types';
import { createEventChannel } from './eventChannel';
import StoreBilling from './specs/NativeStoreBilling';

type Store = StoreTransaction['store'];

interface StoreProduct {
  productId: string;
  basePlanId?: string;
}

const PLANS: PaidPlan[] = ['basic_year', 'premium_month', 'premium_year'];

const PRODUCTS_BY_STORE: Record<Store, Record<PaidPlan, StoreProduct>> = {
  apple: {
    basic_year: { productId: 'it.rispondo.app.basic_year' },
    premium_month: { productId: 'it.rispondo.app.premium_month' },
    premium_year: { productId: 'it.rispondo.app.premium_year' },
  },
  google: {
    basic_year: { productId: 'basic', basePlanId: 'yearly' },
    premium_month: { productId: 'premium', basePlanId: 'monthly' },
    premium_year: { productId: 'premium', basePlanId: 'yearly' },
  },
};

/** Call at launch: StoreKit delivers unfinished transactions only once, right after it. */
export function createBilling(): Billing {
  const store: Store = Platform.OS === 'ios' ? 'apple' : 'google';
  const products = PRODUCTS_BY_STORE[store];
  const transactions = createEventChannel<StoreTransaction>();
  let currentAccountId: string | null = null;

  StoreBilling.onTransaction((transactionId) =>
    transactions.emitOrBuffer({ store, transactionId }),
  );
  StoreBilling.observeTransactions();

  async function getCurrentTransaction(): Promise<StoreTransaction | null> {
    const transactionId = await StoreBilling.getCurrentTransactionId();
    return transactionId ? { store, transactionId } : null;
  }

  return {
    store,

    setAccountId(accountId) {
      currentAccountId = accountId;
    },

    async getPlans() {
      const productIds = new Set(PLANS.map((plan) => products[plan].productId));
      const offers = await StoreBilling.getOffers([...productIds]);
      const storePlans = offers.flatMap(({ productId, basePlanId, ...pricing }) =>
        PLANS.filter(
          (plan) =>
            products[plan].productId === productId && products[plan].basePlanId === basePlanId,
        ).map((plan) => ({ plan, ...pricing })),
      );
      if (storePlans.length === 0) {
        throw new Error(`store=${store} has no offer for productIds=${[...productIds]}`);
      }
      return storePlans;
    },

    async purchase(plan) {
      if (currentAccountId === null) {
        throw new Error(`setAccountId must precede the purchase of plan=${plan}`);
      }
      const { productId, basePlanId = null } = products[plan];
      const { status, transactionId } = await StoreBilling.purchase(
        productId,
        basePlanId,
        currentAccountId,
      );
      return status === 'success' ? { status, transaction: { store, transactionId } } : { status };
    },

    async restore() {
      await StoreBilling.syncPurchases();
      return getCurrentTransaction();
    },

    currentEntitlement: getCurrentTransaction,
    finishTransaction: ({ transactionId }) => StoreBilling.finishTransaction(transactionId),
    onTransaction: transactions.subscribe,
  };
}
