import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../../theme';
import { Card, Skeleton, SkeletonGroup } from '../ui';

const CARD_COUNT = 4;

export function MessageListSkeleton() {
  const styles = useStyles();
  const { radii } = useTheme();

  return (
    <SkeletonGroup>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={44} height={44} radius={radii.control} />
          <View style={styles.lines}>
            <Skeleton width="55%" height={16} />
            <Skeleton height={12} />
            <Skeleton width={58} height={22} radius={radii.pill} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.rowInset },
  lines: { flex: 1, gap: spacing.sm },
}));
