import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { Divider } from './Divider';

interface RowGroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Draws one row's part of a `RowGroup` in a virtualized list, where rows share no parent. */
export function RowGroupCell({ isFirst, isLast, children }: RowGroupCellProps) {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.firstCell,
        isLast ? styles.lastCell : styles.overlappingCell,
      ]}
    >
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  cell: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.surfaceOutline,
    backgroundColor: colors.surface,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  // FlashList ignores a height error of one pixel, which would show as a gap between two cells.
  overlappingCell: { marginBottom: -1, paddingBottom: 1 },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
