import { nativeStoreBilling } from '../support/nativeStoreBilling';

import { createBilling } from '../../services/native/billing';
import { setPlatform } from '../support/nativePlatform';

const ACCOUNT_ID = '7b0c5a52-3a0e-4c0b-9d5e-0f6f6f0c1a11';
const PRICING = { displayPrice: '29,99 €', price: 29.99, currencyCode: 'EUR' };
const APPLE_TRANSACTION = { store: 'apple', transactionId: '2000000123' } as const;

function createSignedInBilling() {
  const billing = createBilling();
  billing.setAccountId(ACCOUNT_ID);
  return billing;
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeStoreBilling.purchase.mockResolvedValue({ status: 'success', transactionId: '2000000123' });
  nativeStoreBilling.getCurrentTransactionId.mockResolvedValue('2000000123');
});

describe.each([
  ['ios', 'basic_year', 'it.rispondo.app.basic_year', undefined],
  ['ios', 'premium_month', 'it.rispondo.app.premium_month', undefined],
  ['ios', 'premium_year', 'it.rispondo.app.premium_year', undefined],
  ['android', 'basic_year', 'basic', 'yearly'],
  ['android', 'premium_month', 'premium', 'monthly'],
  ['android', 'premium_year', 'premium', 'yearly'],
] as const)('on %s, %s', (platform, plan, productId, basePlanId) => {
  beforeEach(() => setPlatform(platform));

  test('has the price of its store product', async () => {
    nativeStoreBilling.getOffers.mockResolvedValue([{ productId, basePlanId, ...PRICING }]);

    expect(await createBilling().getPlans()).toEqual([{ plan, ...PRICING }]);
  });

  test('is purchased as its store product, with the account id', async () => {
    await createSignedInBilling().purchase(plan);

    expect(nativeStoreBilling.purchase).toHaveBeenCalledWith(
      productId,
      basePlanId ?? null,
      ACCOUNT_ID,
    );
  });
});

test('getPlans rejects when the store offers none of the plans', async () => {
  nativeStoreBilling.getOffers.mockResolvedValue([{ productId: 'unknown', ...PRICING }]);

  await expect(createBilling().getPlans()).rejects.toThrow('has no offer');
});

test.each([
  ['ios', 'apple'],
  ['android', 'google'],
] as const)('a purchase on %s returns a transaction of the %s store', async (platform, store) => {
  setPlatform(platform);

  const result = await createSignedInBilling().purchase('basic_year');

  expect(result).toEqual({
    status: 'success',
    transaction: { store, transactionId: '2000000123' },
  });
});

test.each(['cancelled', 'pending', 'refused'])(
  'a %s purchase has no transaction',
  async (status) => {
    nativeStoreBilling.purchase.mockResolvedValue({ status, transactionId: '' });

    expect(await createSignedInBilling().purchase('basic_year')).toEqual({ status });
  },
);

test('a purchase without an account id never reaches the store', async () => {
  await expect(createBilling().purchase('basic_year')).rejects.toThrow('setAccountId');

  expect(nativeStoreBilling.purchase).not.toHaveBeenCalled();
});

test('a transaction is finished only on request', async () => {
  const billing = createSignedInBilling();
  await billing.purchase('basic_year');
  expect(nativeStoreBilling.finishTransaction).not.toHaveBeenCalled();

  await billing.finishTransaction(APPLE_TRANSACTION);

  expect(nativeStoreBilling.finishTransaction).toHaveBeenCalledWith('2000000123');
});

test('currentEntitlement reads the subscription without a sign-in prompt', async () => {
  expect(await createBilling().currentEntitlement()).toEqual(APPLE_TRANSACTION);

  expect(nativeStoreBilling.syncPurchases).not.toHaveBeenCalled();
});

test('restore synchronizes with the store', async () => {
  expect(await createBilling().restore()).toEqual(APPLE_TRANSACTION);

  expect(nativeStoreBilling.syncPurchases).toHaveBeenCalledTimes(1);
});

test('restore returns null without a subscription', async () => {
  nativeStoreBilling.getCurrentTransactionId.mockResolvedValue(null);

  expect(await createBilling().restore()).toBeNull();
});

test('a transaction delivered at launch reaches a listener that subscribes later', () => {
  const listener = jest.fn();
  nativeStoreBilling.observeTransactions.mockImplementationOnce(() =>
    nativeStoreBilling.onTransaction.mock.lastCall[0]('2000000123'),
  );

  createBilling().onTransaction(listener);

  expect(listener.mock.calls).toEqual([[APPLE_TRANSACTION]]);
});
