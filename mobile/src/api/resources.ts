import type { QueryClient } from '@tanstack/react-query';

/** The first element of every query key that holds server state. */
export const RESOURCES = ['me', 'messages', 'calls', 'greetings', 'groups', 'blocks'] as const;

export type Resource = (typeof RESOURCES)[number];

function invalidateResource(queryClient: QueryClient, resource: Resource): Promise<void> {
  // `invalidateQueries` reuses a query's first request, whose response may predate the change.
  queryClient.cancelQueries({
    queryKey: [resource],
    type: 'active',
    predicate: ({ state }) => state.data === undefined,
  });
  return queryClient.invalidateQueries({ queryKey: [resource] });
}

export async function invalidateResources(
  queryClient: QueryClient,
  resources: readonly Resource[],
): Promise<void> {
  await Promise.all(resources.map((resource) => invalidateResource(queryClient, resource)));
}
