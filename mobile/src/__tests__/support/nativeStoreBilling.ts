import { NativeModules } from 'react-native';

/** Stands in for the Swift and Kotlin code. Import it before the module that loads the spec. */
export const nativeStoreBilling = {
  finishTransaction: jest.fn(),
  getCurrentTransactionId: jest.fn(),
  getOffers: jest.fn(),
  observeTransactions: jest.fn(),
  onTransaction: jest.fn(),
  purchase: jest.fn(),
  syncPurchases: jest.fn(),
};

NativeModules.StoreBilling = nativeStoreBilling;
