import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

/** Returns the `ref` of a list that scrolls to its first row whenever `searchText` changes. */
export function useSearchListRef<Item>(searchText: string) {
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [searchText]);

  return listRef;
}
