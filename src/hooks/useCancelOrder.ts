import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { Order } from '@/services/generated';
import { cancelOrder } from '@/services/orders';
import { MY_ORDERS_QUERY_KEY } from '@/services/queryKeys';

import { useApiClient } from './useApiClient';
import type { ApiMutation } from './useApiMutation';
import { useCacheOrder } from './useMyOrders';

export function useCancelOrder(): ApiMutation<string, Order> {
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
