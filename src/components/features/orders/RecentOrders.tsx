import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QueryContent } from '@/components/layout/QueryContent';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { Heading } from '@/components/ui/Heading';
import { ListCard } from '@/components/ui/ListCard';
import { TextButton } from '@/components/ui/TextButton';
import { useIsSignedIn } from '@/context/SessionContext';
import { useMyOrders } from '@/hooks/useMyOrders';
import { useToday } from '@/hooks/useToday';

import { NoOrders } from './NoOrders';
import { OrderHistoryRow } from './OrderHistoryRow';
import { OrderListSkeleton } from './OrderListSkeleton';

const RECENT_ORDER_COUNT = 4;

/** Shows a user's newest orders, or all of a guest's orders of today if there are any. */
export function RecentOrders(): ReactNode {
  const navigation = useAppNavigation();
  const isSignedIn = useIsSignedIn();
  const ordersQuery = useMyOrders();
  const today = useToday();
  const orders = ordersQuery.data ?? [];
  const recentOrders = isSignedIn
    ? orders.slice(0, RECENT_ORDER_COUNT)
    : orders.filter(({ serviceDate }) => serviceDate === today);
  if (!isSignedIn && recentOrders.length === 0) return null;

  return (
    <View className="gap-0.5">
      <View className="min-h-11 flex-row items-center gap-3">
        <Heading className="flex-1">{isSignedIn ? 'Your orders' : "Today's orders"}</Heading>
        {isSignedIn && orders.length > RECENT_ORDER_COUNT && (
          <TextButton label="See all" onPress={() => navigation.navigate('OrderHistory')} />
        )}
      </View>
      <QueryContent
        query={ordersQuery}
        subject="your orders"
        skeleton={<OrderListSkeleton rowCount={RECENT_ORDER_COUNT} />}
      >
        {() => (
          <ListCard>
            {recentOrders.length === 0 && <NoOrders />}
            {recentOrders.map((order) => (
              <OrderHistoryRow key={order.id} order={order} today={today} />
            ))}
          </ListCard>
        )}
      </QueryContent>
    </View>
  );
}
