import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentTime } from '../hooks/useCurrentTime';
import type { PaginatedList } from '../hooks/usePaginatedList';
import { createThemedStyles } from '../theme';
import { formatDayTitle } from '../utils/date';
import { buildDayEntries, type DatedItem, type DayEntry } from '../utils/daySections';
import { QueryFallback } from './QueryView';
import {
  Button,
  RowGroupCell,
  SectionTitle,
  Spinner,
  useRefreshControl,
  useScreenPadding,
} from './ui';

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
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const screenPadding = useScreenPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const now = useCurrentTime();
  const entries = useMemo(() => buildDayEntries(items), [items]);
  const listRef = useRef<FlashListRef<DayEntry<Item>>>(null);
  useScrollToTop(listRef);

  function handleEndReached() {
    // Requesting a page would cancel a refetch in progress.
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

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
    <FlashList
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
      ListFooterComponent={
        query.hasNextPage ? (
          <View style={styles.footer}>
            {query.isFetching ? (
              <Spinner />
            ) : (
              <Button label={t('loadMore')} variant="plain" onPress={() => query.fetchNextPage()} />
            )}
          </View>
        ) : null
      }
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      // The default would scroll the header away to keep the old first row still when one is added.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, screenPadding]}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1 },
  header: { gap: spacing.sm },
  dayTitle: { marginTop: spacing.md, marginBottom: spacing.sm },
  cardRow: { paddingBottom: 10 },
  lastRow: { paddingBottom: spacing.xs },
  skeleton: { marginTop: spacing.md },
  footer: { minHeight: 64, justifyContent: 'center' },
}));
