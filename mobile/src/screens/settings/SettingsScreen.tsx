import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { invalidateResources } from '../../api/resources';
import { ExpiredBanner } from '../../components/ExpiredBanner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { AboutSection } from '../../components/settings/AboutSection';
import { AccountSection } from '../../components/settings/AccountSection';
import { GraceBanner } from '../../components/settings/GraceBanner';
import { LineStatusRow } from '../../components/settings/LineStatusRow';
import { NotificationSection } from '../../components/settings/NotificationSection';
import { PlanRow } from '../../components/settings/PlanRow';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { ThemeSection } from '../../components/settings/ThemeSection';
import { RowGroup, Screen, ScreenHeader, SectionTitle } from '../../components/ui';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      onRefresh={() => invalidateResources(queryClient, ['me'])}
    >
      <OfflineBanner />
      <GraceBanner />
      <ExpiredBanner message={t('line.expired')} />
      <RowGroup>
        <PlanRow onPress={() => navigation.navigate('Subscription')} />
      </RowGroup>

      <SectionTitle title={t('line.title')} />
      <RowGroup>
        <LineStatusRow onPress={() => navigation.navigate('Line')} />
        <SettingsRow
          icon="phone-off-outline"
          tone="neutral"
          title={t('deactivation.title')}
          onPress={() => navigation.navigate('DeactivateForwarding')}
        />
        <SettingsRow
          icon="airplane"
          tone="info"
          title={t('roaming.title')}
          onPress={() => navigation.navigate('Roaming')}
        />
      </RowGroup>

      <SectionTitle title={t('callers.title')} />
      <RowGroup>
        <SettingsRow
          icon="account-multiple-outline"
          title={t('callers.groups')}
          onPress={() => navigation.navigate('Groups')}
        />
        <SettingsRow
          icon="cancel"
          tone="danger"
          title={t('callers.blockList')}
          onPress={() => navigation.navigate('BlockList')}
        />
      </RowGroup>

      <NotificationSection />
      <ThemeSection />
      <AccountSection />
      <AboutSection />
    </Screen>
  );
}
