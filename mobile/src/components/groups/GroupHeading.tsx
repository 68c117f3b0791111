import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Group } from '../../api/groups';
import { createThemedStyles } from '../../theme';
import { Text } from '../ui';
import { GroupTile } from './GroupTile';

export function GroupHeading({ group }: { group: Group }) {
  const { t } = useTranslation('groups');
  const styles = useStyles();

  return (
    <View style={styles.heading}>
      <GroupTile group={group} size={60} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {group.name}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {t('memberCount', { count: group.member_count })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
}));
