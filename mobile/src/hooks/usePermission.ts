import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '../services/context';
import type { PermissionName, PermissionStatus } from '../services/types';

interface Permission {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  request(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** The status is shared by all callers and is read again on return from the system settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => permissions.getStatus(name),
    refetchOnWindowFocus: 'always',
  });

  const request = useCallback(async () => {
    const newStatus = await permissions.request(name);
    queryClient.setQueryData(['permission', name], newStatus);
    return newStatus;
  }, [name, permissions, queryClient]);

  return { status, request, openSettings: () => permissions.openSettings() };
}
