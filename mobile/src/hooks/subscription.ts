import { queryOptions, useQuery } from '@tanstack/react-query';

import { fetchIsNumberAvailable } from '../api/subscription';
import { useServices } from '../services/context';
import { sortPlans } from '../utils/planPrices';
import { applyTimeout } from '../utils/timeout';
import { useMe } from './me';

const PLANS_TIMEOUT_MS = 15_000;
const AVAILABILITY_POLL_INTERVAL_MS = 30_000;

export const availabilityQueryOptions = queryOptions({
  queryKey: ['numberAvailability'],
  queryFn: fetchIsNumberAvailable,
  staleTime: 0,
  refetchInterval: ({ state }) => state.data === false && AVAILABILITY_POLL_INTERVAL_MS,
});

export function useStorePlans() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['storePlans'],
    queryFn: () => applyTimeout(billing.getPlans(), PLANS_TIMEOUT_MS),
    select: sortPlans,
  });
}

/** Whether the account needs a service number and the server has none to assign. */
export function useIsNumberUnavailable(): boolean {
  const needsNumber = useMe().service_number === null;
  const { data: isAvailable } = useQuery({ ...availabilityQueryOptions, enabled: needsNumber });
  return needsNumber && isAvailable === false;
}
