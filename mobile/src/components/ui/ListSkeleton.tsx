import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../../theme';
import { RowGroup } from './RowGroup';
import { Skeleton, SkeletonGroup } from './Skeleton';
import { DEFAULT_TILE_SIZE } from './Tile';

interface ListSkeletonProps {
  rowCount?: number;
  /** Adds a `GradientCard` and a `SectionTitle` above the rows. */
  withCard?: boolean;
}

/** Loading state in the shape of a `RowGroup` of `ListItem`s. */
export function ListSkeleton({ rowCount = 4, withCard = false }: ListSkeletonProps) {
  const styles = useStyles();
  const { radii } = useTheme();

  return (
    <SkeletonGroup>
      {withCard && (
        <>
          <Skeleton height={126} radius={radii.sheet} />
          <Skeleton width={110} height={16} />
        </>
      )}
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={DEFAULT_TILE_SIZE} height={DEFAULT_TILE_SIZE} radius={radii.control} />
            <View style={styles.lines}>
              <Skeleton width="50%" />
              <Skeleton width="75%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingHorizontal: spacing.rowInset,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
