import type { ReactNode } from 'react';

import { NoOrders } from '@/components/features/orders/NoOrders';
import { OrderHistoryList } from '@/components/features/orders/OrderHistoryList';
import { OrderListSkeleton } from '@/components/features/orders/OrderListSkeleton';
import { QueryContent } from '@/components/layout/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { BackHeader } from '@/components/navigation/BackHeader';
import { useMyOrders, useOrderPageCleanup } from '@/hooks/useMyOrders';

export function OrderHistoryScreen(): ReactNode {
  const ordersQuery = useMyOrders();
  useOrderPageCleanup();

  return (
    <Screen header={<BackHeader title="Order history" />}>
      <QueryContent
        query={ordersQuery}
        subject="your orders"
        skeleton={
          <ScreenScrollView>
            <OrderListSkeleton rowCount={6} />
          </ScreenScrollView>
        }
      >
        {(orders) => (orders.length > 0 ? <OrderHistoryList orders={orders} /> : <NoOrders />)}
      </QueryContent>
    </Screen>
  );
}
