import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/context/SessionContext';
import type { StaffMenu } from '@/services/generated';
import { fetchStaffMenu } from '@/services/staffMenu';

import { AVAILABILITY_QUERY_KEY } from './useAvailability';
import { MENU_QUERY_KEY } from './useMenu';

export const STAFF_MENU_QUERY_KEY = ['staff', 'menu'];

/** The staff and student queries that a menu edit can change. */
export const MENU_EDIT_QUERY_KEYS = [STAFF_MENU_QUERY_KEY, MENU_QUERY_KEY, AVAILABILITY_QUERY_KEY];

/** The whole menu, including hidden categories and items. */
export function useStaffMenu(): UseQueryResult<StaffMenu> {
  const api = useApiClient();
  return useQuery({ queryKey: STAFF_MENU_QUERY_KEY, queryFn: () => fetchStaffMenu(api) });
}
