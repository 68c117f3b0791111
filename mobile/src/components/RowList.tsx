import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { ScreenList, type ScreenListProps } from './ScreenList';
import { RowGroupCell } from './ui';

interface RowListProps<Item> extends Omit<ScreenListProps<Item>, 'renderItem'> {
  data: Item[];
  renderRow: (item: Item) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A `ScreenList` whose rows form one card. */
export function RowList<Item>({ renderRow, header, footer, ...listProps }: RowListProps<Item>) {
  const styles = useStyles();
  const lastIndex = listProps.data.length - 1;

  return (
    <ScreenList
      renderItem={({ item, index }) => (
        <RowGroupCell isFirst={index === 0} isLast={index === lastIndex}>
          {renderRow(item)}
        </RowGroupCell>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {/* Adds a gap before the rows only when `header` renders something. */}
          <View />
        </View>
      }
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      {...listProps}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
}));
