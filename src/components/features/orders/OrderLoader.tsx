import type { ReactNode } from 'react';

import { BrowseMenuButton } from '@/components/features/cart/BrowseMenuButton';
import { QueryContent } from '@/components/layout/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { BackHeader } from '@/components/navigation/BackHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { useMyOrders } from '@/hooks/useMyOrders';
import type { Order } from '@/services/generated';

type OrderLoaderProps = { orderId: string; children: (order: Order) => ReactNode };

/** Renders `children` for one of the student's orders, or a screen that says why it cannot. */
export function OrderLoader({ orderId, children }: OrderLoaderProps): ReactNode {
  const ordersQuery = useMyOrders();
  const order = ordersQuery.data?.find(({ id }) => id === orderId);
  if (order) return children(order);

  return (
    <Screen header={<BackHeader title="Your ticket" />} offlineMessage={null}>
      <ScreenScrollView>
        <QueryContent
          query={ordersQuery}
          subject="your order"
          skeleton={
            <Skeleton>
              <SkeletonBlock className="h-32" />
              <SkeletonBlock className="h-80" />
              <SkeletonBlock className="h-10" />
            </Skeleton>
          }
        >
          {() => (
            <EmptyState
              illustration={ILLUSTRATIONS.magnifier}
              title="We can't find this order"
              message="Guest orders are shown for one day. If you ordered with an account, log in to see it."
            >
              <BrowseMenuButton />
            </EmptyState>
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}
