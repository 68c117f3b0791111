import { useTranslation } from 'react-i18next';

import type { BlockedPrefix } from '../../api/blockedPrefixes';
import { useTelemarketingPreset } from '../../hooks/blockedPrefixes';
import { useRights } from '../../hooks/me';
import { PreferenceSwitch } from '../PreferenceSwitch';
import { IconTile, RowGroup, SwitchRow } from '../ui';

export function RuleSwitches({ blockedPrefixes }: { blockedPrefixes: BlockedPrefix[] }) {
  const { t } = useTranslation('screening', { keyPrefix: 'rules' });
  const { isActive } = useRights();
  const preset = useTelemarketingPreset(blockedPrefixes);

  return (
    <RowGroup>
      <PreferenceSwitch
        preference="reject_known_spam"
        title={t('knownSpam.title')}
        subtitle={t('knownSpam.description')}
        icon="alert-octagon-outline"
        tone="danger"
      />
      <SwitchRow
        title={t('telemarketing.title')}
        subtitle={t('telemarketing.description')}
        leading={<IconTile icon="headset" size={36} />}
        value={preset.isEnabled}
        disabled={!isActive || preset.isSaving}
        onValueChange={preset.setEnabled}
      />
      <PreferenceSwitch
        preference="reject_withheld"
        title={t('withheld.title')}
        subtitle={t('withheld.description')}
        icon="incognito"
        tone="warning"
      />
    </RowGroup>
  );
}
