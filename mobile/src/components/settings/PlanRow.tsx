import { useTranslation } from 'react-i18next';

import { useMe, useRights } from '../../hooks/me';
import { formatRenewalStatus } from '../../utils/subscription';
import { Icon, IconTile, ListItem, Text, useIsShortScreen } from '../ui';

function PlanIcon() {
  const { isActive, isPremium } = useRights();

  if (!isActive) {
    return <IconTile icon="calendar-remove-outline" tone="danger" />;
  }
  return isPremium ? <IconTile icon="crown" tone="warning" /> : <IconTile icon="voicemail" />;
}

function PlanActionHint() {
  const { t } = useTranslation('settings');
  const { isActive } = useRights();
  const isCompact = useIsShortScreen();

  if (isCompact) {
    return <Icon name="chevron-right" size={20} color="textSecondary" />;
  }
  return (
    <Text variant="bodySmall" weight="semibold" color="primary">
      {t(isActive ? 'subscription.manage' : 'subscription.renew')}
    </Text>
  );
}

export function PlanRow({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation('paywall');
  const { subscription } = useMe();

  return (
    <ListItem
      title={t(`planNames.${subscription.plan}`)}
      subtitle={formatRenewalStatus(subscription)}
      leading={<PlanIcon />}
      trailing={onPress && <PlanActionHint />}
      onPress={onPress}
    />
  );
}
