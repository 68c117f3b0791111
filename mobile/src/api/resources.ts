import type { QueryClient } from '@tanstack/react-query';

/** The first element of every query key that holds server state. */
export const RESOURCES = ['me', 'messages', 'calls', 'greetings', 'groups', 'blocks'] as const;

export type Resource = (typeof RESOURCES)[number];

export async function invalidateResources(
  queryClient: QueryClient,
  resources: readonly Resource[],
): Promise<void> {
  await Promise.all(
    resources.map((resource) => queryClient.invalidateQueries({ queryKey: [resource] })),
  );
}
