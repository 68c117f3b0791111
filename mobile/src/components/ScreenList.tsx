import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCell } from './ListCell';
import { Button, Spinner, useRefreshControl, useScreenPadding } from './ui';

type Pagination = Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetching'> & {
  fetchNextPage(): unknown;
};

export interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>;
  /** The query whose next page is loaded at the end of the list. */
  pagination?: Pagination;
  onRefresh?: () => Promise<unknown>;
}

function NextPageFooter({ pagination }: { pagination: Pagination }) {
  const { t } = useTranslation('ui');

  return (
    <View style={styles.footer}>
      {pagination.isFetching ? (
        <Spinner />
      ) : (
        <Button label={t('loadMore')} variant="plain" onPress={() => pagination.fetchNextPage()} />
      )}
    </View>
  );
}

/**
 * The virtualized content of a `Screen`, with its padding, pull to refresh and pagination.
 * FlashList changes its layouts while it renders, so `data` must not come from a deferred value.
 */
export function ScreenList<Item>({
  pagination,
  onRefresh,
  ListFooterComponent,
  ...listProps
}: ScreenListProps<Item>) {
  const screenPadding = useScreenPadding();
  const refreshControl = useRefreshControl(onRefresh);

  function handleEndReached() {
    // Requesting a page would cancel a refetch in progress.
    if (pagination?.hasNextPage && !pagination.isFetching) {
      pagination.fetchNextPage();
    }
  }

  return (
    <FlashList
      CellRendererComponent={ListCell}
      ListFooterComponent={
        pagination?.hasNextPage ? <NextPageFooter pagination={pagination} /> : ListFooterComponent
      }
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      // The default would scroll the header away to keep the old first row still when one is added.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, screenPadding]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: { minHeight: 64, justifyContent: 'center' },
});
