import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useApiClient } from '@/context/SessionContext';
import type { Order } from '@/services/generated';
import { cancelOrder } from '@/services/orders';

import { MY_ORDERS_QUERY_KEY, useCacheOrder } from './useMyOrders';

export function useCancelOrder(): UseMutationResult<Order, Error, string> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const cacheOrder = useCacheOrder();
  return useMutation({
    mutationFn: (orderId) => cancelOrder(api, orderId),
    onSuccess: cacheOrder,
    // The status has changed after a conflict, and may have after a lost response.
    onError: () => void queryClient.invalidateQueries({ queryKey: MY_ORDERS_QUERY_KEY }),
  });
}
