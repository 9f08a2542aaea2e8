import { MEAL_PERIOD_LABELS } from '@/constants/labels';
import type { Order } from '@/services/generated';

import { formatPickupRange } from './orders';

/** The phone cannot know the status when the reminder fires, so the text never says "ready". */
export function describeReminder(order: Order): { title: string; body: string } {
  return {
    title: `${MEAL_PERIOD_LABELS[order.mealPeriod]} pickup starts now`,
    body: `Order #${order.orderNumber}, ${formatPickupRange(order)}. Tap to check your ticket.`,
  };
}

/** Measured on the server's clock. iOS rejects a delay of less than one second. */
export function getReminderDelaySeconds(order: Order, serverTimeMs: number): number {
  return Math.max(1, Math.round((Date.parse(order.pickupStartsAt) - serverTimeMs) / 1000));
}
