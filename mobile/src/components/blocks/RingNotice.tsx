import { useTranslation } from 'react-i18next';

import { Banner } from '../ui';

/** A block applies only after the network forwards the call, so the phone still rings. */
export function RingNotice() {
  const { t } = useTranslation('blocks');
  return <Banner icon="phone-ring-outline" tone="info" message={t('ringNotice')} />;
}
