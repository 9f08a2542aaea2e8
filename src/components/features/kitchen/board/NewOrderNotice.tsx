import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { describeNewOrders } from '@/lib/kitchen/staffOrders';
import type { Order } from '@/services/generated';

import { useUnseenOrders } from './useUnseenOrders';
import { useBlockTouches } from '../TouchGuard';

/** Stays until the orders that arrived are viewed or started. A toast would cover buttons. */
export function NewOrderNotice({ onView }: { onView: (order: Order) => void }): ReactNode {
  const blockTouches = useBlockTouches();
  const { unseenOrders, markPeriodSeen } = useUnseenOrders();
  const [oldestOrder] = unseenOrders;
  const message = describeNewOrders(unseenOrders);
  useAnnouncement(message);

  function viewOrder(order: Order): void {
    markPeriodSeen(order.mealPeriod);
    onView(order);
    blockTouches();
  }

  if (oldestOrder === undefined) return null;
  return (
    <View className="py-2">
      <Notice
        tone="accent"
        icon="notifications"
        message={message}
        action={{ label: 'View', onPress: () => viewOrder(oldestOrder) }}
      />
    </View>
  );
}
