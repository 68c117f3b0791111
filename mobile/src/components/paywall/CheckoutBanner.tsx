import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/ApiError';
import type { CheckoutOutcome } from '../../hooks/useCheckout';
import type { Tone } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { TimeoutError } from '../../utils/timeout';
import { Banner, ErrorBanner, type IconName } from '../ui';

export type CheckoutNotice =
  CheckoutOutcome | 'numberUnavailable' | 'otherStore' | 'storeUnreachable' | 'timeout';

const APPEARANCES: Record<CheckoutNotice, { icon: IconName; tone: Tone }> = {
  active: { icon: 'check-circle-outline', tone: 'success' },
  scheduled: { icon: 'calendar-check-outline', tone: 'success' },
  unregistered: { icon: 'cloud-sync-outline', tone: 'info' },
  pending: { icon: 'clock-outline', tone: 'info' },
  cancelled: { icon: 'information-outline', tone: 'primary' },
  noSubscription: { icon: 'information-outline', tone: 'primary' },
  refused: { icon: 'credit-card-off-outline', tone: 'danger' },
  storeUnreachable: { icon: 'store-alert-outline', tone: 'danger' },
  numberUnavailable: { icon: 'phone-clock', tone: 'warning' },
  otherStore: { icon: 'store-outline', tone: 'warning' },
  timeout: { icon: 'timer-sand', tone: 'warning' },
};

export function CheckoutBanner({ notice }: { notice: CheckoutNotice }) {
  const { t } = useTranslation('paywall');
  return <Banner {...APPEARANCES[notice]} message={t(`notices.${notice}`)} />;
}

export function CheckoutErrorBanner({ error }: { error: Error }) {
  if (error instanceof ApiError) {
    return <ErrorBanner message={getErrorMessage(error)} />;
  }
  return <CheckoutBanner notice={error instanceof TimeoutError ? 'timeout' : 'storeUnreachable'} />;
}
