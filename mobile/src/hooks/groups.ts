import { useQuery } from '@tanstack/react-query';

import { fetchGroups } from '../api/groups';

export function useGroups() {
  return useQuery({ queryKey: ['groups', 'list'], queryFn: fetchGroups });
}
