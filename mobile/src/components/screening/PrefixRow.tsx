import { useTranslation } from 'react-i18next';

import type { BlockedPrefix } from '../../api/blockedPrefixes';
import { formatPrefix } from '../../utils/phonePrefix';
import { RemoveButton } from '../RemoveButton';
import { IconTile, ListItem } from '../ui';

interface PrefixRowProps {
  entry: BlockedPrefix;
  onUnblock: () => void;
}

export function PrefixRow({ entry, onUnblock }: PrefixRowProps) {
  const { t } = useTranslation(['screening', 'blocks']);
  const prefix = formatPrefix(entry.prefix);
  const attempts = t('blocks:attemptCount', { count: entry.blocked_count });

  return (
    <ListItem
      title={t('prefixes.title', { prefix })}
      subtitle={entry.country_name ? `${entry.country_name} · ${attempts}` : attempts}
      leading={
        entry.country_name ? (
          <IconTile icon="earth" tone="info" size={36} />
        ) : (
          <IconTile icon="dialpad" size={36} />
        )
      }
      action={<RemoveButton label={t('unblock.action', { prefix })} onPress={onUnblock} />}
    />
  );
}
