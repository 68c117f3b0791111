import dayjs from 'dayjs';

import type { Subscription } from '../api/subscription';
import { i18n } from '../i18n';
import type { PaidPlan, StoreTransaction } from '../services/types';
import { formatDate } from './date';

type Store = StoreTransaction['store'];

export const STORE_MANAGEMENT_URLS: Record<Store, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

// Italian elides the article before a day whose name starts with a vowel: "l’8 marzo".
const DAYS_WITH_ELIDED_ARTICLE = [1, 8, 11];

export function getActivePlan({ plan, status }: Subscription): PaidPlan | null {
  return status === 'expired' || plan === 'none' ? null : plan;
}

export function getPurchasePurpose({ plan, status }: Subscription) {
  if (plan === 'none') {
    return 'subscribe';
  }
  if (status === 'expired') {
    return 'renew';
  }
  return plan === 'basic_year' ? 'upgrade' : 'change';
}

/** A purchase on this device would then add a second subscription instead of replacing it. */
export function isBilledByOtherStore(
  { status, store, auto_renews }: Subscription,
  deviceStore: Store,
): boolean {
  return status !== 'expired' && auto_renews && store !== deviceStore;
}

/** "Si rinnova il 12 marzo 2027", "Scade l’8 aprile 2027" */
export function formatRenewalStatus({ status, period_end, auto_renews }: Subscription): string {
  const t = i18n.getFixedT(null, 'paywall', 'renewal');
  if (period_end === null) {
    return t('none');
  }
  const isElided = DAYS_WITH_ELIDED_ARTICLE.includes(dayjs(period_end).date());
  const date = t(isElided ? 'elidedDate' : 'date', { date: formatDate(period_end) });
  return t(status === 'active' && !auto_renews ? 'cancelled' : status, { date });
}
