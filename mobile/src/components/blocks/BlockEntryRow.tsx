import { useTranslation } from 'react-i18next';

import type { BlockEntry, BlockReason } from '../../api/blocks';
import { useNumberCaller } from '../../hooks/useNumberCaller';
import type { Tone } from '../../theme';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { RemoveButton } from '../RemoveButton';
import { IconTile, ListItem, type IconName } from '../ui';

const REASON_ICONS: Record<BlockReason, { icon: IconName; tone: Tone }> = {
  spam: { icon: 'bullhorn-outline', tone: 'warning' },
  harassment: { icon: 'hand-back-left-outline', tone: 'danger' },
  other: { icon: 'cancel', tone: 'neutral' },
};

interface BlockEntryRowProps {
  entry: BlockEntry;
  onPress?: () => void;
  onUnblock?: () => void;
}

export function BlockEntryRow({ entry, onPress, onUnblock }: BlockEntryRowProps) {
  const { t } = useTranslation('blocks');
  const { name, displayName } = useNumberCaller(entry.number_e164);
  const reason = t(`reasons.${entry.reason}.label`);
  const detail = `${reason} · ${t('attemptCount', { count: entry.blocked_count })}`;

  return (
    <ListItem
      title={displayName}
      subtitle={name ? `${formatPhoneNumber(entry.number_e164)}\n${detail}` : detail}
      leading={<IconTile {...REASON_ICONS[entry.reason]} />}
      onPress={onPress}
      action={
        onUnblock && (
          <RemoveButton label={t('unblock.action', { name: displayName })} onPress={onUnblock} />
        )
      }
    />
  );
}
