import { useTranslation } from 'react-i18next';

import { useOpenUrl } from '../../hooks/links';
import { useMe } from '../../hooks/me';
import { STORE_MANAGEMENT_URLS } from '../../utils/subscription';
import { InfoRow } from '../InfoRow';
import { ScreenIntro } from '../ScreenIntro';
import { Banner, RowGroup, SectionTitle } from '../ui';

export function DeletionSummary() {
  const { t } = useTranslation('settings');
  const openUrl = useOpenUrl();
  const { email, service_number, subscription } = useMe();
  const { store } = subscription;

  return (
    <>
      <ScreenIntro title={t('deletion.title')} description={t('deletion.description')} />
      {store !== null && (
        <Banner
          icon="credit-card-outline"
          message={t('deletion.billingWarning')}
          action={{
            label: t(`subscription.stores.${store}`),
            onPress: () => openUrl(STORE_MANAGEMENT_URLS[store]),
          }}
        />
      )}
      <SectionTitle title={t('deletion.data.title')} />
      <RowGroup>
        <InfoRow
          icon="account-outline"
          tone="danger"
          title={t('deletion.data.profile')}
          // A zero-width space lets a long address wrap before its domain.
          description={email.replace('@', '\u200b@')}
        />
        <InfoRow
          icon="voicemail"
          tone="danger"
          {...t('deletion.data.content', { returnObjects: true })}
        />
        {service_number !== null && (
          <InfoRow
            icon="phone-remove-outline"
            tone="danger"
            {...t('deletion.data.serviceNumber', { returnObjects: true })}
          />
        )}
      </RowGroup>
    </>
  );
}
