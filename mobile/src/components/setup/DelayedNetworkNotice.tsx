import { useTranslation } from 'react-i18next';

import type { Network } from '../../api/line';
import { useMe } from '../../hooks/me';
import { Banner } from '../ui';

/** Renders nothing unless `network` is the one that forwards calls late. */
export function DelayedNetworkNotice({ network }: { network: Network | null }) {
  const { t } = useTranslation('setup');
  const delayedNetwork = useMe().delayed_network;

  if (network === null || network !== delayedNetwork) {
    return null;
  }
  return (
    <Banner
      icon="clock-alert-outline"
      message={t('line.delayNotice', { networkName: t(`networks.${network}`) })}
    />
  );
}
