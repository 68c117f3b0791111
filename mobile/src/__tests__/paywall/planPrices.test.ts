import type { PaidPlan, StorePlan } from '../../services/types';
import { computeYearlySavingPercent, formatMonthlyPrice, sortPlans } from '../../utils/planPrices';

function buildStorePlan(plan: PaidPlan, price = 1, currencyCode = 'EUR'): StorePlan {
  return { plan, price, currencyCode, displayPrice: String(price) };
}

test.each([
  [29.99, 3.99, 37],
  [19.99, 1.99, 16],
  [10.8, 1, 10],
  [59.99, 3.99, 0],
])('%d a year against %d a month saves %i%%', (yearlyPrice, monthlyPrice, expectedPercent) => {
  const storePlans = [
    buildStorePlan('premium_year', yearlyPrice),
    buildStorePlan('premium_month', monthlyPrice),
  ];

  expect(computeYearlySavingPercent(storePlans)).toBe(expectedPercent);
});

test('there is no saving without a monthly plan', () => {
  expect(computeYearlySavingPercent([buildStorePlan('premium_year')])).toBe(0);
});

test.each([
  [29.99, 'EUR', '2,50\u00a0€'],
  [36, 'CHF', '3,00\u00a0CHF'],
])('%d %s a year is %s a month', (price, currencyCode, expectedText) => {
  expect(formatMonthlyPrice(buildStorePlan('premium_year', price, currencyCode))).toBe(
    expectedText,
  );
});

test('the order of the plans does not depend on the store', () => {
  const basicPlan = buildStorePlan('basic_year');
  const premiumPlan = buildStorePlan('premium_year');

  expect(sortPlans([basicPlan, premiumPlan])).toEqual([premiumPlan, basicPlan]);
});
