import type { PaidPlan, StorePlan } from '../services/types';

const MONTHS_PER_YEAR = 12;
const DISPLAY_ORDER: PaidPlan[] = ['premium_year', 'premium_month', 'basic_year'];

export function sortPlans(storePlans: StorePlan[]): StorePlan[] {
  return DISPLAY_ORDER.flatMap((plan) => storePlans.filter((storePlan) => storePlan.plan === plan));
}

export function getBillingPeriod(plan: PaidPlan): 'month' | 'year' {
  return plan === 'premium_month' ? 'month' : 'year';
}

/** "2,50 €" for a yearly price of 29.99. */
export function formatMonthlyPrice({ price, currencyCode }: StorePlan): string {
  const formatter = new Intl.NumberFormat('it-IT', { style: 'currency', currency: currencyCode });
  return formatter.format(price / MONTHS_PER_YEAR);
}

/** What yearly Premium saves over monthly Premium. Rounded down, so that it is never overstated. */
export function computeYearlySavingPercent(storePlans: StorePlan[]): number {
  const yearlyPlan = storePlans.find(({ plan }) => plan === 'premium_year');
  const monthlyPlan = storePlans.find(({ plan }) => plan === 'premium_month');
  if (yearlyPlan === undefined || monthlyPlan === undefined) {
    return 0;
  }
  // In cents, so that a floating-point error cannot round an exact percentage down.
  const fullPriceCents = Math.round(monthlyPlan.price * 100) * MONTHS_PER_YEAR;
  const savingCents = fullPriceCents - Math.round(yearlyPlan.price * 100);
  return Math.max(0, Math.floor((savingCents * 100) / fullPriceCents));
}
