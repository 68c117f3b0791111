import { useTranslation } from 'react-i18next';

import { setThemePreference, usePreferencesStore } from '../../store/preferences';
import { SectionTitle, SegmentedControl } from '../ui';

export function ThemeSection() {
  const { t } = useTranslation('settings', { keyPrefix: 'theme' });
  const themePreference = usePreferencesStore((state) => state.themePreference);

  return (
    <>
      <SectionTitle title={t('title')} />
      <SegmentedControl
        label={t('title')}
        value={themePreference}
        onChange={setThemePreference}
        options={[
          { value: 'system', label: t('system'), icon: 'cellphone' },
          { value: 'light', label: t('light'), icon: 'white-balance-sunny' },
          { value: 'dark', label: t('dark'), icon: 'weather-night' },
        ]}
      />
    </>
  );
}
