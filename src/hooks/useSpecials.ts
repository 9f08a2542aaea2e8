import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { SpecialKey } from '@/lib/menu/specials';
import type { WeeklySpecial, WeeklySpecialList, WeeklySpecialUpdate } from '@/services/generated';
import { STAFF_MENU_QUERY_KEY } from '@/services/queryKeys';
import {
  copyPreviousWeek,
  deleteSpecial,
  fetchItemSpecials,
  fetchWeekSpecials,
  setSpecial,
} from '@/services/specials';

import { useApiClient } from './useApiClient';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useErrorToast } from './useErrorToast';
import { MENU_EDIT_QUERY_KEYS } from './useStaffMenu';

export function useWeekSpecials(weekStart: string): UseQueryResult<WeeklySpecialList> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...STAFF_MENU_QUERY_KEY, 'weekSpecials', weekStart],
    queryFn: () => fetchWeekSpecials(api, weekStart),
  });
}

export function useItemSpecials(menuItemId: string): UseQueryResult<WeeklySpecialList> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...STAFF_MENU_QUERY_KEY, 'itemSpecials', menuItemId],
    queryFn: () => fetchItemSpecials(api, menuItemId),
    // The deletion warning must never be built from an earlier visit's answer.
    gcTime: 0,
  });
}

export function useSetSpecial(): ApiMutation<SpecialKey & WeeklySpecialUpdate, WeeklySpecial> {
  return useApiMutation(setSpecial, MENU_EDIT_QUERY_KEYS);
}

export function useDeleteSpecial(): ApiMutation<SpecialKey> {
  return useApiMutation(deleteSpecial, MENU_EDIT_QUERY_KEYS);
}

export function useCopyPreviousWeek(): ApiMutation<string, WeeklySpecialList> {
  return useApiMutation(copyPreviousWeek, MENU_EDIT_QUERY_KEYS, { onError: useErrorToast() });
}
