import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe, useRights } from '../../hooks/me';
import { formatRenewalStatus } from '../../utils/subscription';
import { IconTile, ListItem } from '../ui';

type PlanRowProps = Pick<ComponentProps<typeof ListItem>, 'trailing' | 'onPress'>;

function PlanIcon() {
  const { isActive, isPremium } = useRights();

  if (!isActive) {
    return <IconTile icon="calendar-remove-outline" tone="danger" />;
  }
  return isPremium ? <IconTile icon="crown" tone="warning" /> : <IconTile icon="voicemail" />;
}

export function PlanRow(itemProps: PlanRowProps) {
  const { t } = useTranslation('paywall');
  const { subscription } = useMe();

  return (
    <ListItem
      {...itemProps}
      title={t(`planNames.${subscription.plan}`)}
      subtitle={formatRenewalStatus(subscription)}
      leading={<PlanIcon />}
    />
  );
}
