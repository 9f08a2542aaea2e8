import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/context/SessionContext';
import type { Order, OrderPage } from '@/services/generated';
import { fetchMyOrders } from '@/services/orders';
import { buildMyOrdersQueryKey, MY_ORDERS_QUERY_KEY } from '@/services/queryKeys';

import { useApiClient } from './useApiClient';

type OrderPages = InfiniteData<OrderPage, string | null>;

const EMPTY_PAGES: OrderPages = { pages: [{ orders: [], nextCursor: null }], pageParams: [null] };

function flattenPages({ pages }: OrderPages): Order[] {
  return pages.flatMap((page) => page.orders);
}

/** The loaded orders of the user or guest device, newest first. */
export function useMyOrders(refetchInterval?: number): UseInfiniteQueryResult<Order[]> {
  const api = useApiClient();
  const userId = useSession().credentials?.userId;
  return useInfiniteQuery({
    queryKey: buildMyOrdersQueryKey(userId),
    queryFn: ({ pageParam }) => fetchMyOrders(api, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    refetchInterval,
  });
}

function keepFirstPage(data: OrderPages | undefined): OrderPages | undefined {
  return data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** Drops all but the first page on unmount, because each refetch requests every loaded page. */
export function useOrderPageCleanup(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    return () => {
      queryClient.setQueriesData({ queryKey: MY_ORDERS_QUERY_KEY }, keepFirstPage);
    };
  }, [queryClient]);
}

function upsertOrder(data: OrderPages, order: Order): OrderPages {
  const isNew = !flattenPages(data).some(({ id }) => id === order.id);
  const pages = data.pages.map((page, pageIndex) => {
    const orders = page.orders.map((cached) => (cached.id === order.id ? order : cached));
    return { ...page, orders: isNew && pageIndex === 0 ? [order, ...orders] : orders };
  });
  return { ...data, pages };
}

/** Returns a function that puts an order from a response into the cache, so it opens offline. */
export function useCacheOrder(): (order: Order) => Promise<void> {
  const queryClient = useQueryClient();
  const userId = useSession().credentials?.userId;
  const queryKey = buildMyOrdersQueryKey(userId);
  return async (order) => {
    // The order's user may have signed out while the request was in flight.
    if (order.userId !== null && order.userId !== userId) return;
    // A fetch that started earlier would overwrite the order.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<OrderPages>(queryKey, (data = EMPTY_PAGES) =>
      upsertOrder(data, order),
    );
    void queryClient.invalidateQueries({ queryKey });
  };
}
