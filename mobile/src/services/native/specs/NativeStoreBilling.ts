import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type StoreOffer = {
  productId: string;
  /** Google Play only. */
  basePlanId?: string;
  displayPrice: string;
  price: number;
  currencyCode: string;
};

export type PurchaseOutcome = {
  status: 'success' | 'cancelled' | 'pending' | 'refused';
  /** Empty unless `status` is `success`. */
  transactionId: string;
};

/**
 * StoreKit 2 on iOS and Play Billing on Android, where a transaction id is a purchase token.
 * Promises reject with the code `store_unreachable` when the store does not answer.
 */
export interface Spec extends TurboModule {
  /** Omits the products that the store does not know. */
  getOffers(productIds: string[]): Promise<StoreOffer[]>;
  /** Replaces the store account's current subscription, if it has one. `accountId` is a UUID. */
  purchase(
    productId: string,
    basePlanId: string | null,
    accountId: string,
  ): Promise<PurchaseOutcome>;
  getCurrentTransactionId(): Promise<string | null>;
  /** May prompt for the store account's credentials. */
  syncPurchases(): Promise<void>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Starts emitting `onTransaction`. */
  observeTransactions(): void;
  /** Emits the id of each transaction that completes outside `purchase`. */
  readonly onTransaction: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
