import { useTranslation } from 'react-i18next';

import { useMe, useRights } from '../../hooks/me';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { Tone } from '../../theme';
import { formatRelativeDate } from '../../utils/date';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import {
  Badge,
  IconTile,
  ListItem,
  useIsNarrowScreen,
  useIsShortScreen,
  type IconName,
} from '../ui';

const STATUS_APPEARANCES = {
  active: { icon: 'phone-forward-outline', tone: 'success' },
  unverified: { icon: 'phone-alert-outline', tone: 'warning' },
  suspended: { icon: 'phone-paused-outline', tone: 'danger' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export function LineStatusRow({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation(['settings', 'setup']);
  const { phone_e164, network, forwarding_verified, last_forwarded_call_at } = useMe();
  const { isActive } = useRights();
  const isCompact = useIsShortScreen();
  const isNarrowScreen = useIsNarrowScreen();
  const currentTime = useCurrentTime();
  const forwardingStatus = forwarding_verified ? 'active' : 'unverified';
  const status = isActive ? forwardingStatus : 'suspended';
  const { icon, tone } = STATUS_APPEARANCES[status];
  const badge = <Badge tone={tone} label={t(`line.statuses.${status}`)} />;
  // At the end of the row, a long badge would make the number wrap.
  const isBadgeInline = isCompact || status === 'unverified';
  const titleParts = [
    phone_e164 !== null && formatPhoneNumber(phone_e164),
    !isNarrowScreen && network !== null && network !== 'other' && t(`setup:networks.${network}`),
  ];

  return (
    <ListItem
      title={titleParts.filter(Boolean).join(' · ')}
      subtitle={
        last_forwarded_call_at === null
          ? t('line.noForwardedCall')
          : t('line.lastForwardedCall', {
              date: formatRelativeDate(last_forwarded_call_at, currentTime),
            })
      }
      leading={<IconTile icon={icon} tone={tone} size={36} />}
      badge={isBadgeInline && badge}
      trailing={!isBadgeInline && badge}
      onPress={onPress}
    />
  );
}
