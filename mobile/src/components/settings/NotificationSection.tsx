import { useTranslation } from 'react-i18next';

import { useMe, useRights, useUpdatePreferences } from '../../hooks/me';
import type { Tone } from '../../theme';
import { IconTile, RowGroup, SectionTitle, SwitchRow, type IconName } from '../ui';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';

interface NotificationSwitchProps {
  preference: 'notify_messages' | 'notify_missed_calls';
  icon: IconName;
  tone?: Tone;
}

function NotificationSwitch({ preference, icon, tone }: NotificationSwitchProps) {
  const { t } = useTranslation('settings');
  const savedValue = useMe().preferences[preference];
  const { isActive } = useRights();
  const update = useUpdatePreferences();
  const pendingValue = update.isPending ? update.variables[preference] : undefined;

  return (
    <SwitchRow
      title={t(`notifications.${preference}`)}
      leading={<IconTile icon={icon} tone={tone} size={36} />}
      value={pendingValue ?? savedValue}
      disabled={!isActive}
      onValueChange={(value) => update.mutate({ [preference]: value })}
    />
  );
}

export function NotificationSection() {
  const { t } = useTranslation('settings');

  return (
    <>
      <SectionTitle title={t('notifications.title')} />
      <NotificationPermissionBanner />
      <RowGroup>
        <NotificationSwitch preference="notify_messages" icon="voicemail" />
        <NotificationSwitch
          preference="notify_missed_calls"
          icon="phone-missed-outline"
          tone="warning"
        />
      </RowGroup>
    </>
  );
}
