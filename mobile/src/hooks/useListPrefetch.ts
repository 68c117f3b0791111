import { useBlockedPrefixes } from './blockedPrefixes';
import { useBlockList } from './blocks';
import { useCallList, useCallStatistics } from './calls';
import { useGreetings, useSystemGreeting } from './greetings';
import { useGroupsPrefetch } from './groups';

/** Keeps each list in the offline cache before its screen is first opened. */
export function useListPrefetch(): void {
  useCallList({});
  useCallStatistics();
  useGreetings();
  useSystemGreeting();
  useGroupsPrefetch();
  useBlockList();
  useBlockedPrefixes();
}
