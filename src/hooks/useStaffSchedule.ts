import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type {
  ClosedDay,
  ClosedDayCreate,
  ClosedDayList,
  MealWindow,
  OrderingSettings,
} from '@/services/generated';
import { AVAILABILITY_QUERY_KEY, STAFF_SCHEDULE_QUERY_KEY } from '@/services/queryKeys';
import {
  createClosedDay,
  deleteClosedDay,
  fetchClosedDays,
  fetchOrderingSettings,
  updateMealWindow,
  updateOrderingSettings,
} from '@/services/staffSchedule';

import { useApiClient } from './useApiClient';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useErrorToast } from './useErrorToast';
import { MENU_EDIT_QUERY_KEYS } from './useStaffMenu';

const SCHEDULE_EDIT_QUERY_KEYS = [STAFF_SCHEDULE_QUERY_KEY, AVAILABILITY_QUERY_KEY];

export function useUpdateMealWindow(): ApiMutation<MealWindow, MealWindow> {
  return useApiMutation(updateMealWindow, MENU_EDIT_QUERY_KEYS);
}

/** The closed days that have not ended, by date. */
export function useClosedDays(): UseQueryResult<ClosedDayList> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...STAFF_SCHEDULE_QUERY_KEY, 'closedDays'],
    queryFn: () => fetchClosedDays(api),
  });
}

export function useCreateClosedDay(): ApiMutation<ClosedDayCreate, ClosedDay> {
  return useApiMutation(createClosedDay, SCHEDULE_EDIT_QUERY_KEYS);
}

export function useDeleteClosedDay(): ApiMutation<string> {
  return useApiMutation(deleteClosedDay, SCHEDULE_EDIT_QUERY_KEYS);
}

export function useOrderingSettings(): UseQueryResult<OrderingSettings> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...STAFF_SCHEDULE_QUERY_KEY, 'orderingSettings'],
    queryFn: () => fetchOrderingSettings(api),
  });
}

export function useUpdateOrderingSettings(): ApiMutation<
  Partial<OrderingSettings>,
  OrderingSettings
> {
  return useApiMutation(updateOrderingSettings, SCHEDULE_EDIT_QUERY_KEYS, {
    scope: { id: 'orderingSettings' },
    onError: useErrorToast(),
  });
}
