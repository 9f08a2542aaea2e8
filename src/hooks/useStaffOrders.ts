import {
  skipToken,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type Mutation,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import type { BulkOrderResult, Order } from '@/services/generated';
import { POLL_INTERVAL_MS } from '@/services/queryCache';
import { STAFF_ORDERS_QUERY_KEY } from '@/services/queryKeys';
import {
  fetchStaffOrder,
  fetchStaffOrders,
  fetchUnfinishedOrders,
  updateOrder,
  updateOrdersInBulk,
  type BulkOrderUpdate,
  type OrderUpdate,
} from '@/services/staffOrders';

import { useApiClient } from './useApiClient';
import type { ApiMutation } from './useApiMutation';

const LISTS_QUERY_KEY = [...STAFF_ORDERS_QUERY_KEY, 'list'];
const UPDATE_MUTATION_KEY = [...STAFF_ORDERS_QUERY_KEY, 'update'];

/** An unobserved query is dropped, so that a screen never opens on outdated orders. */
const LIVE_QUERY_OPTIONS = { refetchInterval: POLL_INTERVAL_MS, gcTime: 0 };

/** Every order of `serviceDate`, by number. Undefined selects the server's current date. */
export function useStaffOrders(serviceDate: string | undefined): UseQueryResult<Order[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...LISTS_QUERY_KEY, serviceDate],
    queryFn: () => fetchStaffOrders(api, serviceDate),
    ...LIVE_QUERY_OPTIONS,
  });
}

export function useUnfinishedOrders(): UseQueryResult<Order[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...LISTS_QUERY_KEY, 'unfinished'],
    queryFn: () => fetchUnfinishedOrders(api),
    ...LIVE_QUERY_OPTIONS,
  });
}

/** The query is disabled while `orderId` is null. */
export function useStaffOrder(orderId: string | null): UseQueryResult<Order> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...STAFF_ORDERS_QUERY_KEY, 'detail', orderId],
    queryFn: orderId === null ? skipToken : () => fetchStaffOrder(api, orderId),
    gcTime: 0,
  });
}

function cacheUpdatedOrders(queryClient: QueryClient, updatedOrders: Order[]): void {
  const updatedById = new Map(updatedOrders.map((order) => [order.id, order]));
  queryClient.setQueriesData<Order[]>({ queryKey: LISTS_QUERY_KEY }, (orders) =>
    orders?.map((order) => updatedById.get(order.id) ?? order),
  );
}

/** Also discards a fetch in progress, whose response may predate the update. */
function refetchStaffOrders(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: STAFF_ORDERS_QUERY_KEY });
}

function getUpdatedOrderId(mutation: Mutation): string {
  return (mutation.state.variables as OrderUpdate).order.id;
}

type OrderUpdateCallbacks = {
  onSuccess?: (order: Order) => void;
  onError?: (error: Error, update: OrderUpdate) => void;
};

/** `mutate` ignores an update of an order that already has one in progress. */
export function useUpdateOrder({
  onSuccess,
  onError,
}: OrderUpdateCallbacks): ApiMutation<OrderUpdate, Order> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationKey: UPDATE_MUTATION_KEY,
    mutationFn: (update: OrderUpdate) => updateOrder(api, update),
    onSuccess: (order) => {
      cacheUpdatedOrders(queryClient, [order]);
      onSuccess?.(order);
    },
    onError,
    onSettled: () => refetchStaffOrders(queryClient),
  });

  const { mutate } = mutation;
  const mutateUnlessPending = useCallback(
    (update: OrderUpdate) => {
      const pendingCount = queryClient.isMutating({
        mutationKey: UPDATE_MUTATION_KEY,
        predicate: (pending) => getUpdatedOrderId(pending) === update.order.id,
      });
      if (pendingCount === 0) mutate(update);
    },
    [queryClient, mutate],
  );
  return { ...mutation, mutate: mutateUnlessPending };
}

/** The ids of the orders that have an update in progress. */
export function usePendingOrderIds(): string[] {
  return useMutationState({
    filters: { mutationKey: UPDATE_MUTATION_KEY, status: 'pending' },
    select: getUpdatedOrderId,
  });
}

export function useUpdateOrdersInBulk(): ApiMutation<BulkOrderUpdate, BulkOrderResult> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (update: BulkOrderUpdate) => updateOrdersInBulk(api, update),
    onSuccess: ({ updated }) => cacheUpdatedOrders(queryClient, updated),
    onSettled: () => refetchStaffOrders(queryClient),
  });
}
