import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { coalesceCalls } from '@/lib/coalesceCalls';

import type { EventType } from './generated';
import {
  ACCOUNT_QUERY_KEY,
  AVAILABILITY_QUERY_KEY,
  MENU_QUERY_KEY,
  MY_ORDERS_QUERY_KEY,
  STAFF_MENU_QUERY_KEY,
  STAFF_ORDERS_QUERY_KEY,
  STAFF_REPORTS_QUERY_KEY,
  STAFF_SCHEDULE_QUERY_KEY,
} from './queryKeys';

export const EVENT_COALESCING_INTERVAL_MS = 500;

/** The key prefixes that each event makes stale. An empty prefix matches every query. */
const STALE_QUERY_KEYS: Record<EventType, QueryKey[]> = {
  connected: [[]],
  menu: [MENU_QUERY_KEY, STAFF_MENU_QUERY_KEY],
  availability: [AVAILABILITY_QUERY_KEY, STAFF_SCHEDULE_QUERY_KEY],
  my_orders: [MY_ORDERS_QUERY_KEY],
  staff_orders: [STAFF_ORDERS_QUERY_KEY, STAFF_REPORTS_QUERY_KEY],
  account: [ACCOUNT_QUERY_KEY],
};

async function refetchAfterEvent(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({ queryKey });
  await Promise.all(
    queries.map(async (query) => {
      // A fetch in flight may predate the event. Cancelling it could starve a slow connection.
      if (query.state.fetchStatus === 'fetching') await Promise.allSettled([query.promise]);
      await queryClient.invalidateQueries(
        { queryKey: query.queryKey, exact: true },
        { cancelRefetch: false },
      );
    }),
  );
}

/** Returns a function that refetches the queries of an event, and ignores an unknown event. */
export function createEventInvalidator(queryClient: QueryClient): (type: EventType) => void {
  const refetchersByType = new Map(
    Object.entries(STALE_QUERY_KEYS).map(([type, queryKeys]) => [
      type,
      coalesceCalls(
        () => Promise.all(queryKeys.map((queryKey) => refetchAfterEvent(queryClient, queryKey))),
        EVENT_COALESCING_INTERVAL_MS,
      ),
    ]),
  );
  return (type) => refetchersByType.get(type)?.();
}
