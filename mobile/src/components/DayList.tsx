import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentTime } from '../hooks/useCurrentTime';
import type { PaginatedList } from '../hooks/usePaginatedList';
import { createThemedStyles } from '../theme';
import { formatDayTitle } from '../utils/date';
import { buildDayEntries, type DatedItem, type DayEntry } from '../utils/daySections';
import { QueryFallback } from './QueryView';
import { ScreenList } from './ScreenList';
import { RowGroupCell, SectionTitle } from './ui';

interface DayListProps<Item> {
  list: PaginatedList<Item>;
  /** `now` updates every minute. */
  renderRow: (item: Item, now: number) => ReactElement;
  /** `cards` spaces rows that draw their own card; `grouped` draws one card around each day. */
  layout: 'cards' | 'grouped';
  header: ReactNode;
  skeleton: ReactElement;
  emptyState: ReactElement;
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized, paginated list in day sections, with its loading, error and empty states. */
export function DayList<Item extends DatedItem>({
  list: { items, isEmpty, query },
  renderRow,
  layout,
  header,
  skeleton,
  emptyState,
  onRefresh,
}: DayListProps<Item>) {
  const styles = useStyles();
  const now = useCurrentTime();
  const entries = useMemo(() => buildDayEntries(items), [items]);
  const listRef = useRef<FlashListRef<DayEntry<Item>>>(null);
  useScrollToTop(listRef);

  function renderEntry(entry: DayEntry<Item>) {
    if (entry.type === 'title') {
      return <SectionTitle title={formatDayTitle(entry.date, now)} style={styles.dayTitle} />;
    }
    const row = renderRow(entry.item, now);
    return (
      <View style={entry.isLastOfDay ? styles.lastRow : layout === 'cards' && styles.cardRow}>
        {layout === 'grouped' ? (
          <RowGroupCell isFirst={entry.isFirstOfDay} isLast={entry.isLastOfDay}>
            {row}
          </RowGroupCell>
        ) : (
          row
        )}
      </View>
    );
  }

  return (
    <ScreenList
      ref={listRef}
      testID="day-list"
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={({ item }) => renderEntry(item)}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        isEmpty ? (
          emptyState
        ) : (
          <QueryFallback query={query} skeleton={<View style={styles.skeleton}>{skeleton}</View>} />
        )
      }
      pagination={query}
      onRefresh={onRefresh}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: spacing.sm },
  dayTitle: { marginTop: spacing.md, marginBottom: spacing.sm },
  cardRow: { paddingBottom: 10 },
  lastRow: { paddingBottom: spacing.xs },
  skeleton: { marginTop: spacing.md },
}));
