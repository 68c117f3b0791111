import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useIsOnDelayedNetwork } from '../../hooks/line';
import { InfoRow } from '../InfoRow';
import { ScreenIntro } from '../ScreenIntro';
import { Banner, RowGroup, SectionTitle } from '../ui';

export function TestCallFailure({ onReviewCodes }: { onReviewCodes: () => void }) {
  const { t } = useTranslation('setup', { keyPrefix: 'test.failed' });
  const isOnDelayedNetwork = useIsOnDelayedNetwork();

  return (
    <>
      <ScreenIntro title={t('title')} />
      <Banner
        icon="phone-alert-outline"
        message={t('description')}
        action={{ label: t('reviewCodes'), onPress: onReviewCodes }}
      />
      <SectionTitle title={t('otherCauses')} />
      <RowGroup>
        {isOnDelayedNetwork && (
          <InfoRow icon="clock-alert-outline" {...t('delay', { returnObjects: true })} />
        )}
        <InfoRow
          icon="cellphone-message"
          title={t('deviceScreening.title')}
          description={t(Platform.OS === 'ios' ? 'deviceScreening.ios' : 'deviceScreening.android')}
        />
        <InfoRow icon="wallet-outline" {...t('credit', { returnObjects: true })} />
        <InfoRow icon="sim-outline" {...t('sim', { returnObjects: true })} />
      </RowGroup>
    </>
  );
}
