import type { SpecialKey } from '@/lib/menu/specials';

import type { ApiClient } from './apiClient';
import type { WeeklySpecial, WeeklySpecialList, WeeklySpecialUpdate } from './generated';

export function fetchWeekSpecials(api: ApiClient, weekStart: string): Promise<WeeklySpecialList> {
  return api.request({ url: `/staff/specials/${weekStart}` });
}

/** Lists the item's specials in the current and later weeks. */
export function fetchItemSpecials(api: ApiClient, menuItemId: string): Promise<WeeklySpecialList> {
  return api.request({ url: `/staff/items/${menuItemId}/specials` });
}

export function setSpecial(
  api: ApiClient,
  { weekStart, weekday, ...data }: SpecialKey & WeeklySpecialUpdate,
): Promise<WeeklySpecial> {
  return api.request({ method: 'PUT', url: `/staff/specials/${weekStart}/${weekday}`, data });
}

export function deleteSpecial(api: ApiClient, { weekStart, weekday }: SpecialKey): Promise<void> {
  return api.request({ method: 'DELETE', url: `/staff/specials/${weekStart}/${weekday}` });
}

/** Fills the empty days of the week, and resolves to all of its specials. */
export function copyPreviousWeek(api: ApiClient, weekStart: string): Promise<WeeklySpecialList> {
  return api.request({ method: 'POST', url: `/staff/specials/${weekStart}/copy-previous-week` });
}
