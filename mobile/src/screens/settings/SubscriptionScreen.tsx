import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/OfflineBanner';
import { PlanBenefitsCard } from '../../components/paywall/PlanBenefitsCard';
import { GraceBanner } from '../../components/settings/GraceBanner';
import { PlanRow } from '../../components/settings/PlanRow';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { RowGroup, Screen, ScreenHeader, Text } from '../../components/ui';
import { useOpenUrl } from '../../hooks/links';
import { useMe } from '../../hooks/me';
import type { ScreenProps } from '../../navigation/types';
import { getPurchasePurpose, STORE_MANAGEMENT_URLS } from '../../utils/subscription';

export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>) {
  const { t } = useTranslation(['settings', 'paywall']);
  const openUrl = useOpenUrl();
  const { subscription } = useMe();
  const { plan, store } = subscription;

  return (
    <Screen header={<ScreenHeader title={t('subscription.title')} onBack={navigation.goBack} />}>
      <OfflineBanner />
      <GraceBanner />
      <RowGroup>
        <PlanRow />
      </RowGroup>
      {plan !== 'none' && <PlanBenefitsCard plan={plan} />}
      <RowGroup>
        <SettingsRow
          icon="autorenew"
          title={t(`paywall:titles.${getPurchasePurpose(subscription)}`)}
          subtitle={t('subscription.comparePlans')}
          onPress={() => navigation.navigate('Paywall')}
        />
        {store !== null && (
          <SettingsRow
            isExternal
            icon="store-outline"
            tone="info"
            title={t(`subscription.stores.${store}`)}
            subtitle={t('subscription.storeActions')}
            onPress={() => openUrl(STORE_MANAGEMENT_URLS[store])}
          />
        )}
      </RowGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {t('subscription.cancellationAdvice')}
      </Text>
    </Screen>
  );
}
