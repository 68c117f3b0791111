import { useMemo } from 'react';

import { createCallerFields } from '../utils/caller';
import { useCaller, type Caller } from './useCaller';

/** Resolves the name of a stored number. `label` is the name saved with a group member. */
export function useNumberCaller(number: string, label: string | null = null): Caller {
  return useCaller(useMemo(() => createCallerFields(number, label), [number, label]));
}
