import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useIsSignedIn } from '@/context/SessionContext';
import { ApiError, ConnectionError } from '@/services/errors';
import type { Order, OrderCreate } from '@/services/generated';
import { createOrder } from '@/services/orders';
import { AVAILABILITY_QUERY_KEY, MENU_QUERY_KEY, MY_ORDERS_QUERY_KEY } from '@/services/queryKeys';
import {
  pendingOrderStorage,
  selectPendingOrder,
  setPendingOrder,
} from '@/store/pendingOrderSlice';
import { useAppStore } from '@/store/store';

import { useApiClient } from './useApiClient';
import type { ApiMutation } from './useApiMutation';
import { useCacheOrder } from './useMyOrders';
import { useResolvePendingOrder } from './usePendingOrder';

const CREATE_ORDER_MUTATION_KEY = ['createOrder'];

export type OrderAttempt = { request: OrderCreate; serviceDate: string };

/**
 * The server looks up the idempotency key before any order rule, so a rejection by a rule proves
 * that no earlier attempt created an order.
 */
function wasKeyChecked(error: unknown): boolean {
  return (
    error instanceof ApiError && !['unauthorized', 'database_unavailable'].includes(error.body.code)
  );
}

export function useIsCreatingOrder(): boolean {
  return useIsMutating({ mutationKey: CREATE_ORDER_MUTATION_KEY }) > 0;
}

/** Stores the idempotency key before it sends the request, and never retries by itself. */
export function useCreateOrder(): ApiMutation<OrderAttempt, Order> {
  const api = useApiClient();
  const isSignedIn = useIsSignedIn();
  const store = useAppStore();
  const queryClient = useQueryClient();
  const cacheOrder = useCacheOrder();
  const resolvePendingOrder = useResolvePendingOrder();

  async function createIdempotentOrder({ request, serviceDate }: OrderAttempt): Promise<Order> {
    const previous = selectPendingOrder(store.getState());
    const idempotencyKey = previous.idempotencyKey ?? randomUUID();
    const pendingOrder = { idempotencyKey, unansweredAttempt: { serviceDate, isSignedIn } };
    store.dispatch(setPendingOrder(pendingOrder));
    try {
      await pendingOrderStorage.saveState(pendingOrder);
      return await createOrder(api, request, idempotencyKey);
    } catch (error) {
      if (error instanceof ConnectionError) throw error;
      const unansweredAttempt = wasKeyChecked(error) ? null : previous.unansweredAttempt;
      store.dispatch(setPendingOrder({ idempotencyKey, unansweredAttempt }));
      throw error;
    }
  }

  return useMutation({
    mutationKey: CREATE_ORDER_MUTATION_KEY,
    mutationFn: createIdempotentOrder,
    onSuccess: async (order) => {
      await cacheOrder(order);
      resolvePendingOrder(order, { shouldClearCart: true });
    },
    onError: async (error) => {
      if (error instanceof ApiError && error.body.code === 'idempotency_conflict') {
        await cacheOrder(error.body.order);
        resolvePendingOrder(error.body.order, { shouldClearCart: false });
        return;
      }
      for (const queryKey of [MENU_QUERY_KEY, AVAILABILITY_QUERY_KEY, MY_ORDERS_QUERY_KEY]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
