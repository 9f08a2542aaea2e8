import { useMemo } from 'react';

import { isOrderOpen } from '@/lib/orders/orders';
import type { Order } from '@/services/generated';

import { useMyOrders } from './useMyOrders';
import { useToday } from './useToday';

/** Today's received, preparing and ready orders, earliest pickup first. */
export function useOpenOrders(): Order[] {
  const orders = useMyOrders().data;
  const today = useToday();
  return useMemo(
    () =>
      (orders ?? [])
        .filter((order) => isOrderOpen(order, today))
        .sort((first, second) => first.pickupStartsAt.localeCompare(second.pickupStartsAt)),
    [orders, today],
  );
}
