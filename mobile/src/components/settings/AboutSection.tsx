import { useTranslation } from 'react-i18next';

import { useOpenLegalPage } from '../../hooks/links';
import { useServices } from '../../services/context';
import { Footnote, RowGroup, SectionTitle } from '../ui';
import { SettingsRow } from './SettingsRow';

export function AboutSection() {
  const { t } = useTranslation(['settings', 'common']);
  const { device } = useServices();
  const openLegalPage = useOpenLegalPage();

  return (
    <>
      <SectionTitle title={t('about.title')} />
      <RowGroup>
        <SettingsRow
          isExternal
          icon="file-document-outline"
          tone="neutral"
          title={t('common:legal.terms')}
          onPress={() => openLegalPage('terms')}
        />
        <SettingsRow
          isExternal
          icon="shield-lock-outline"
          tone="neutral"
          title={t('common:legal.privacy')}
          onPress={() => openLegalPage('privacy')}
        />
      </RowGroup>
      <Footnote>{t('about.version', { version: device.getAppVersion() })}</Footnote>
    </>
  );
}
