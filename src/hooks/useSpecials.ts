import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/context/SessionContext';
import type { WeeklySpecial, WeeklySpecialList, WeeklySpecialUpdate } from '@/services/generated';
import {
  copyPreviousWeek,
  deleteSpecial,
  fetchItemSpecials,
  fetchWeekSpecials,
  setSpecial,
  type SpecialDay,
} from '@/services/specials';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useErrorToast } from './useErrorToast';
import { MENU_EDIT_QUERY_KEYS, STAFF_MENU_QUERY_KEY } from './useStaffMenu';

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

export function useSetSpecial(): ApiMutation<SpecialDay & WeeklySpecialUpdate, WeeklySpecial> {
  return useApiMutation(setSpecial, MENU_EDIT_QUERY_KEYS);
}

export function useDeleteSpecial(): ApiMutation<SpecialDay> {
  return useApiMutation(deleteSpecial, MENU_EDIT_QUERY_KEYS);
}

export function useCopyPreviousWeek(): ApiMutation<string, WeeklySpecialList> {
  return useApiMutation(copyPreviousWeek, MENU_EDIT_QUERY_KEYS, { onError: useErrorToast() });
}
