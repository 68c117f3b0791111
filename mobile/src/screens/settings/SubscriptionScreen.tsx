import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/OfflineBanner';
import { PlanBenefitsCard } from '../../components/paywall/PlanBenefitsCard';
import { GraceBanner } from '../../components/settings/GraceBanner';
import { PlanRow } from '../../components/settings/PlanRow';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { Button, Footnote, RowGroup, Screen, ScreenHeader } from '../../components/ui';
import { useOpenUrl } from '../../hooks/links';
import { useMe } from '../../hooks/me';
import type { ScreenProps } from '../../navigation/types';
import { getPurchasePurpose, STORE_MANAGEMENT_URLS } from '../../utils/subscription';

export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>) {
  const { t } = useTranslation(['settings', 'paywall']);
  const openUrl = useOpenUrl();
  const { subscription } = useMe();
  const { plan, store } = subscription;
  const purpose = getPurchasePurpose(subscription);

  return (
    <Screen
      header={<ScreenHeader title={t('subscription.title')} onBack={navigation.goBack} />}
      footer={
        <Button
          variant={purpose === 'change' ? 'tinted' : 'primary'}
          label={t(`paywall:titles.${purpose}`)}
          onPress={() => navigation.navigate('Paywall')}
        />
      }
    >
      <OfflineBanner />
      <GraceBanner />
      <RowGroup>
        <PlanRow />
      </RowGroup>
      {plan !== 'none' && <PlanBenefitsCard plan={plan} />}
      {store !== null && (
        <RowGroup>
          <SettingsRow
            isExternal
            icon="store-outline"
            tone="info"
            title={t(`subscription.stores.${store}`)}
            subtitle={t('subscription.storeActions')}
            onPress={() => openUrl(STORE_MANAGEMENT_URLS[store])}
          />
        </RowGroup>
      )}
      <Footnote>{t('subscription.cancellationAdvice')}</Footnote>
    </Screen>
  );
}
