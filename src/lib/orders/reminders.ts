import { MEAL_PERIOD_LABELS } from '@/constants/labels';
import { MILLISECONDS_PER_SECOND } from '@/lib/time';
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
  const delayMs = Date.parse(order.pickupStartsAt) - serverTimeMs;
  return Math.max(1, Math.round(delayMs / MILLISECONDS_PER_SECOND));
}
