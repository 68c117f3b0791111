import { useTranslation } from 'react-i18next';

import { useOpenUrl } from '../../hooks/links';
import { useMe } from '../../hooks/me';
import { STORE_MANAGEMENT_URLS } from '../../utils/subscription';
import { Banner } from '../ui';

/** Renders nothing unless the store is retrying a failed renewal. */
export function GraceBanner() {
  const { t } = useTranslation('messages', { keyPrefix: 'banners.grace' });
  const openUrl = useOpenUrl();
  const { status, store } = useMe().subscription;

  if (status !== 'grace' || store === null) {
    return null;
  }
  return (
    <Banner
      icon="credit-card-clock-outline"
      message={t('message')}
      action={{ label: t('action'), onPress: () => openUrl(STORE_MANAGEMENT_URLS[store]) }}
    />
  );
}
