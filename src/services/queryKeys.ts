/** Key prefixes of the API's queries. Mutations and events invalidate queries by prefix. */

import type { QueryKey } from '@tanstack/react-query';

export const MENU_QUERY_KEY = ['menu'];
export const AVAILABILITY_QUERY_KEY = ['availability'];
export const ACCOUNT_QUERY_KEY = ['account'];
export const MY_ORDERS_QUERY_KEY = ['orders'];
export const STAFF_MENU_QUERY_KEY = ['staff', 'menu'];
export const STAFF_ORDERS_QUERY_KEY = ['staff', 'orders'];
export const STAFF_SCHEDULE_QUERY_KEY = ['staff', 'schedule'];
export const STAFF_REPORTS_QUERY_KEY = ['staff', 'reports'];
export const STAFF_MEMBERS_QUERY_KEY = ['staff', 'members'];

/** `userId` is undefined for a guest. */
export function buildAccountQueryKey(userId: string | undefined): QueryKey {
  return [...ACCOUNT_QUERY_KEY, userId];
}

export function buildMyOrdersQueryKey(userId: string | undefined): QueryKey {
  return [...MY_ORDERS_QUERY_KEY, userId ?? 'guest'];
}
