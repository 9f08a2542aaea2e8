import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { usePlatform } from '@/context/PlatformContext';
import { isOrderUnfinished } from '@/lib/orders/orders';
import { describeReminder, getReminderDelaySeconds } from '@/lib/orders/reminders';
import type { Reminders } from '@/platform/types';
import type { Order } from '@/services/generated';

import { useAvailability } from './useAvailability';
import { useErrorToast } from './useErrorToast';
import { useMyOrders } from './useMyOrders';

const REMINDERS_QUERY_KEY = ['reminders'];

type PickupReminder = {
  isScheduled: boolean;
  isPermissionDenied: boolean;
  isUpdating: boolean;
  setIsScheduled: (isScheduled: boolean) => void;
};

export function usePickupReminder(order: Order): PickupReminder {
  const { reminders } = usePlatform();
  const queryClient = useQueryClient();
  const clockOffsetMs = useAvailability().data?.clockOffsetMs ?? 0;
  const { data: orderIds } = useQuery({
    queryKey: REMINDERS_QUERY_KEY,
    queryFn: () => reminders.listOrderIds(),
  });

  async function updateReminder(isScheduled: boolean): Promise<'updated' | 'permission_denied'> {
    if (!isScheduled) {
      await reminders.cancelReminder(order.id);
      return 'updated';
    }
    if (!(await reminders.requestPermission())) return 'permission_denied';
    await reminders.scheduleReminder({
      orderId: order.id,
      delaySeconds: getReminderDelaySeconds(order, Date.now() + clockOffsetMs),
      ...describeReminder(order),
    });
    return 'updated';
  }

  const mutation = useMutation({
    mutationFn: updateReminder,
    onError: useErrorToast(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: REMINDERS_QUERY_KEY }),
  });

  return {
    isScheduled: orderIds?.includes(order.id) ?? false,
    isPermissionDenied: mutation.data === 'permission_denied',
    isUpdating: mutation.isPending,
    setIsScheduled: mutation.mutate,
  };
}

async function cancelObsoleteReminders(reminders: Reminders, orders: Order[]): Promise<void> {
  const unfinishedIds = orders.filter(isOrderUnfinished).map(({ id }) => id);
  const scheduledIds = await reminders.listOrderIds();
  const obsoleteIds = scheduledIds.filter((orderId) => !unfinishedIds.includes(orderId));
  await Promise.all(obsoleteIds.map((orderId) => reminders.cancelReminder(orderId)));
}

/** Cancels the reminder of an order that has finished, or whose user has signed out. */
export function useReminderCleanup(): void {
  const { reminders, crashReporter } = usePlatform();
  const orders = useMyOrders().data;
  const knownOrders = useRef(orders);

  useEffect(() => {
    // A change of user drops `orders` until the next fetch, which can take long while offline.
    knownOrders.current = orders ?? knownOrders.current?.filter(({ userId }) => userId === null);
    if (!knownOrders.current) return;
    cancelObsoleteReminders(reminders, knownOrders.current).catch(crashReporter.recordError);
  }, [orders, reminders, crashReporter]);
}
