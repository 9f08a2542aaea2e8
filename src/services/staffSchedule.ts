import type { ApiClient } from './apiClient';
import type {
  ClosedDay,
  ClosedDayCreate,
  ClosedDayList,
  MealWindow,
  OrderingSettings,
} from './generated';

export function updateMealWindow(
  api: ApiClient,
  { period, ...data }: MealWindow,
): Promise<MealWindow> {
  return api.request({ method: 'PUT', url: `/staff/windows/${period}`, data });
}

export function fetchClosedDays(api: ApiClient): Promise<ClosedDayList> {
  return api.request({ url: '/staff/closed-days' });
}

export function createClosedDay(api: ApiClient, fields: ClosedDayCreate): Promise<ClosedDay> {
  return api.request({ method: 'POST', url: '/staff/closed-days', data: fields });
}

export function deleteClosedDay(api: ApiClient, id: string): Promise<void> {
  return api.request({ method: 'DELETE', url: `/staff/closed-days/${id}` });
}

export function fetchOrderingSettings(api: ApiClient): Promise<OrderingSettings> {
  return api.request({ url: '/staff/ordering-settings' });
}

export function updateOrderingSettings(
  api: ApiClient,
  changes: Partial<OrderingSettings>,
): Promise<OrderingSettings> {
  return api.request({ method: 'PATCH', url: '/staff/ordering-settings', data: changes });
}
