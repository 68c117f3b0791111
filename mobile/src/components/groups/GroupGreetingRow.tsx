import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Group } from '../../api/groups';
import { useRights } from '../../hooks/me';
import { Badge, IconTile, ListItem, RowGroup } from '../ui';

/** Opens the greeting editor, which shows the upgrade prompt to an account without Premium. */
export function GroupGreetingRow({ group }: { group: Group }) {
  const { t } = useTranslation('groups', { keyPrefix: 'greeting' });
  const navigation = useNavigation();
  const { isPremium } = useRights();
  const savedGreetingText = isPremium ? t('active') : t('paused');

  return (
    <RowGroup>
      <ListItem
        chevron
        title={t('title')}
        subtitle={group.greeting_id === null ? t('unset') : savedGreetingText}
        leading={<IconTile icon="microphone-outline" />}
        badge={!isPremium && <Badge label={t('premiumBadge')} tone="warning" icon="crown" />}
        onPress={() =>
          navigation.navigate('GreetingEditor', { kind: 'group', targetGroupId: group.id })
        }
      />
    </RowGroup>
  );
}
