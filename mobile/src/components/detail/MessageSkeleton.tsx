import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { Card, Skeleton, SkeletonGroup, useIsShortScreen } from '../ui';

export function MessageSkeleton() {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();

  return (
    <SkeletonGroup>
      <View style={[styles.section, styles.centered]}>
        {!isShortScreen && <Skeleton width={72} height={72} radius={23} />}
        <Skeleton width={160} height={22} />
        <Skeleton width={210} />
      </View>
      <Card style={[styles.section, styles.centered]}>
        <Skeleton height={64} radius={14} />
        <Skeleton width={64} height={64} radius={32} />
      </Card>
      <Card style={styles.section}>
        <Skeleton width={100} />
        <Skeleton />
        <Skeleton />
        <Skeleton width="60%" />
      </Card>
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  section: { gap: spacing.md },
  centered: { alignItems: 'center' },
}));
