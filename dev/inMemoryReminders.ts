import type { Reminders } from '@/platform/types';

/** Records reminders and shows none: a browser and Expo Go do not support expo-notifications. */
export function createInMemoryReminders(): Reminders {
  const orderIds = new Set<string>();
  return {
    requestPermission: async () => true,
    scheduleReminder: async ({ orderId }) => void orderIds.add(orderId),
    cancelReminder: async (orderId) => void orderIds.delete(orderId),
    listOrderIds: async () => [...orderIds],
    subscribeToPresses: () => () => undefined,
  };
}
