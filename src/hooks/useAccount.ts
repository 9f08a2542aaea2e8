import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { fetchAccount } from '@/services/account';
import type { User } from '@/services/generated';
import { buildAccountQueryKey } from '@/services/queryKeys';

import { useApiClient } from './useApiClient';

/** The signed-in user. The query is disabled for a guest. */
export function useAccount(): UseQueryResult<User> {
  const api = useApiClient();
  const { credentials } = useSession();
  return useQuery({
    queryKey: buildAccountQueryKey(credentials?.userId),
    queryFn: () => fetchAccount(api),
    enabled: credentials !== null,
  });
}

/** `isStaff` is true for managers too. */
export function usePermissions(): { isStaff: boolean; isManager: boolean } {
  const role = useAccount().data?.role;
  return { isStaff: role === 'staff' || role === 'manager', isManager: role === 'manager' };
}
