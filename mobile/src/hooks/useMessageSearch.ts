import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  fetchCallerNumbers,
  fetchMessages,
  MAX_SEARCH_NUMBER_COUNT,
  type CallerNumbers,
  type Message,
} from '../api/messages';
import { useIsOnline } from '../store/connection';
import { getCallerNumber } from '../utils/caller';
import { searchMessagesOffline } from '../utils/offlineSearch';
import { getSearchWords, matchesSearchWords } from '../utils/searchText';
import { useAddressBook, useContactNameLookup } from './contacts';
import { getCachedMessages, messageKeys } from './messageCache';
import { usePaginatedList, type PaginatedList } from './usePaginatedList';
import { usePermission } from './usePermission';

const RESULT_RETENTION_MS = 60_000;

/**
 * Returns the callers whose displayed name matches `query`. Only numbers that have left a message
 * are candidates, so a search sends the server no number that it does not already have.
 */
function useNumbersMatchingName(query: string, callers: CallerNumbers | undefined): string[] {
  const queryClient = useQueryClient();
  const findContactName = useContactNameLookup();

  const namedCallers = useMemo(() => {
    // Offline, `callers` may be missing or older than the cached messages.
    const cachedLabels = new Map(
      getCachedMessages(queryClient).map((message) => [
        getCallerNumber(message),
        message.caller_label,
      ]),
    );
    return [...new Set([...cachedLabels.keys(), ...(callers?.numbers ?? [])])].flatMap((number) => {
      const name =
        number && (findContactName(number) ?? callers?.labels[number] ?? cachedLabels.get(number));
      return name ? { number, name } : [];
    });
  }, [callers, findContactName, queryClient]);

  return useMemo(() => {
    const queryWords = getSearchWords(query);
    return namedCallers
      .filter(({ name }) => matchesSearchWords(name, queryWords))
      .slice(0, MAX_SEARCH_NUMBER_COUNT)
      .map(({ number }) => number);
  }, [namedCallers, query]);
}

/** Searches on the server, or in the cached messages while offline. */
export function useMessageSearch(query: string): PaginatedList<Message> {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const callersQuery = useQuery({ queryKey: messageKeys.callers, queryFn: fetchCallerNumbers });
  const numbers = useNumbersMatchingName(query, callersQuery.data);
  const contactsPermission = usePermission('contacts');
  const addressBookQuery = useAddressBook();
  // An earlier request would lack `numbers` and briefly report no results for a name.
  const isLoadingNames =
    callersQuery.isPending || contactsPermission.status === undefined || addressBookQuery.isLoading;

  return usePaginatedList<Message>({
    queryKey: messageKeys.search({ query, numbers, isOnline }),
    queryFn: ({ pageParam }) =>
      isOnline
        ? fetchMessages({ cursor: pageParam, query, number: numbers })
        : {
            items: searchMessagesOffline(getCachedMessages(queryClient), query, numbers),
            next_cursor: null,
          },
    enabled: !isLoadingNames,
    placeholderData: keepPreviousData,
    gcTime: RESULT_RETENTION_MS,
    meta: { persist: false },
  });
}
