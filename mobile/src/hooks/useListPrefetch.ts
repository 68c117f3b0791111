import { usePrefetchQuery } from '@tanstack/react-query';

import { countriesQueryOptions, useBlockedPrefixes } from './blockedPrefixes';
import { useBlockList } from './blocks';
import { useCallList, useCallStatistics } from './calls';
import { useGreetings, useSystemGreeting } from './greetings';
import { useGroupsPrefetch } from './groups';
import { useMessageList } from './messages';

/** Keeps the offline copy of each list current while its screen is not open. */
export function useListPrefetch(): void {
  useMessageList('all');
  useMessageList('unread');
  useCallList({});
  useCallStatistics();
  useGreetings();
  useSystemGreeting();
  useGroupsPrefetch();
  useBlockList();
  useBlockedPrefixes();
  usePrefetchQuery(countriesQueryOptions);
}
