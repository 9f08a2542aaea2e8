import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { StaffMenu } from '@/services/generated';
import { POLL_INTERVAL_MS } from '@/services/queryCache';
import { AVAILABILITY_QUERY_KEY, MENU_QUERY_KEY, STAFF_MENU_QUERY_KEY } from '@/services/queryKeys';
import { fetchStaffMenu } from '@/services/staffMenu';

import { useApiClient } from './useApiClient';
import { useAvailability } from './useAvailability';
import { useIsLive } from './useLiveEvents';

/** The staff and student queries that a menu edit can change. */
export const MENU_EDIT_QUERY_KEYS = [STAFF_MENU_QUERY_KEY, MENU_QUERY_KEY, AVAILABILITY_QUERY_KEY];

/** The whole menu, including hidden categories and items. */
export function useStaffMenu(refetchInterval?: number): UseQueryResult<StaffMenu> {
  const api = useApiClient();
  return useQuery({
    queryKey: STAFF_MENU_QUERY_KEY,
    queryFn: () => fetchStaffMenu(api),
    refetchInterval,
  });
}

/** Also keeps the menu and its remaining stock current while the calling screen is focused. */
export function usePolledStaffMenu(): UseQueryResult<StaffMenu> {
  const pollInterval = useIsFocused() ? POLL_INTERVAL_MS : undefined;
  // Most orders lower the stock without an event, so it is polled even while the socket is live.
  useAvailability(pollInterval);
  return useStaffMenu(useIsLive() ? undefined : pollInterval);
}
