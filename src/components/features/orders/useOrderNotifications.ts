import { useEffect, useRef } from 'react';

import { useOpenOrderDetail } from '@/components/navigation/useAppNavigation';
import { usePlatform } from '@/context/PlatformContext';
import { useToast } from '@/context/ToastContext';
import { useMyOrders } from '@/hooks/useMyOrders';
import { useToday } from '@/hooks/useToday';
import { listStatusChanges } from '@/lib/orders/orders';

/** Announces on any screen that one of today's orders is ready, or cancelled by the kitchen. */
export function useOrderStatusToasts(): void {
  const { haptics } = usePlatform();
  const { showToast } = useToast();
  const openOrderDetail = useOpenOrderDetail();
  const today = useToday();
  const orders = useMyOrders().data;
  const previousOrders = useRef(orders);

  useEffect(() => {
    const changedOrders = listStatusChanges(previousOrders.current ?? [], orders ?? []);
    previousOrders.current = orders;

    for (const order of changedOrders.filter(({ serviceDate }) => serviceDate === today)) {
      const action = { label: 'View', onPress: () => openOrderDetail(order.id) };
      if (order.status === 'ready') {
        haptics.playSuccess();
        showToast({ kind: 'info', message: `Order #${order.orderNumber} is ready`, action });
      } else if (order.cancelledByStaff) {
        const message = `The kitchen cancelled order #${order.orderNumber}`;
        showToast({ kind: 'error', message, action });
      }
    }
  }, [orders, today, haptics, showToast, openOrderDetail]);
}

export function useReminderPresses(): void {
  const { reminders } = usePlatform();
  const openOrderDetail = useOpenOrderDetail();
  useEffect(() => reminders.subscribeToPresses(openOrderDetail), [reminders, openOrderDetail]);
}
