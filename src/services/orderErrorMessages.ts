import { MEAL_PERIOD_LABELS } from '@/constants/labels';
import { MAX_OPEN_GUEST_ORDERS } from '@/lib/cart/rejectionCauses';
import { formatDate } from '@/lib/dates';
import { describeStatusConflict } from '@/lib/kitchen/orderActions';
import { describeClosedRejection } from '@/lib/schedule/mealPeriods';
import type { Schedule } from '@/lib/schedule/schedule';

import { describeError } from './errorMessages';
import { ApiError, ConnectionError } from './errors';
import type { MealPeriod, Order } from './generated';

/** A message above the Send button. `action` is the way forward, if Send itself is not. */
export type OrderNotice = {
  tone: 'danger' | 'warning';
  message: string;
  action?: 'sign_in' | 'view_orders';
};

type RejectionContext = { mealPeriod: MealPeriod; schedule: Schedule | null; isSignedIn: boolean };

export const SIGN_IN_REQUIRED_NOTICE: OrderNotice = {
  tone: 'warning',
  message: "The cafeteria isn't taking guest orders. Your cart is saved.",
  action: 'sign_in',
};

function describeOrderLimit({ mealPeriod, isSignedIn }: RejectionContext): string {
  return isSignedIn
    ? `You already have a ${MEAL_PERIOD_LABELS[mealPeriod].toLowerCase()} order. Collect or cancel it first.`
    : `Guests can have ${MAX_OPEN_GUEST_ORDERS} open orders. Collect or cancel one first.`;
}

/** Returns null for an error shown on a cart line, in a sheet or as an unanswered attempt. */
export function describeRejection(error: unknown, context: RejectionContext): OrderNotice | null {
  if (error instanceof ConnectionError) return null;
  const body = error instanceof ApiError ? error.body : null;

  switch (body?.code) {
    case 'sold_out':
    case 'meal_period_mismatch':
    case 'insufficient_stock':
    case 'price_changed':
    case 'idempotency_conflict':
      return null;
    case 'slot_full':
      if (body.nextSlotStart !== null) return null;
      return { tone: 'danger', message: 'That pickup time is no longer available.' };
    case 'closed':
      return {
        tone: 'danger',
        message: describeClosedRejection(body.mealPeriod, context.schedule),
      };
    case 'limit':
      return { tone: 'danger', message: describeOrderLimit(context), action: 'view_orders' };
    case 'sign_in_required':
      return SIGN_IN_REQUIRED_NOTICE;
    case 'unauthorized':
      return {
        tone: 'danger',
        message: "Your order wasn't sent. Log in again, or send it as a guest.",
        action: 'sign_in',
      };
    default:
      return { tone: 'danger', message: describeError(error) };
  }
}

type UnansweredContext = {
  /** The attempt was a user's, whose orders a guest cannot look up. */
  isSignedOutSinceAttempt: boolean;
  /** The student's orders have been refetched since the attempt, and do not include it. */
  isLookupComplete: boolean;
};

export function describeUnansweredAttempt(context: UnansweredContext): OrderNotice {
  if (context.isSignedOutSinceAttempt) {
    const message = 'Your last order may have gone through. Log in to check.';
    return { tone: 'warning', message, action: 'sign_in' };
  }
  const message = context.isLookupComplete
    ? "Your order hasn't reached the kitchen. Send it again: you won't get two."
    : "We couldn't confirm your order. We'll keep checking whether it went through.";
  return { tone: 'warning', message };
}

export function describeRecoveredOrder(
  order: Order,
  { isToday, isCartRetained }: { isToday: boolean; isCartRetained: boolean },
): string {
  const outcome = isToday
    ? 'The connection dropped, but the kitchen received your order.'
    : `It was for ${formatDate(order.serviceDate, 'long')}, not for today.`;
  return isCartRetained ? `${outcome} What's in your cart now has not been sent.` : outcome;
}

/** Describes a failed update of `order` in the staff's words. */
export function describeOrderUpdateError(error: unknown, order: Order): string {
  return error instanceof ApiError && error.body.code === 'status_conflict'
    ? describeStatusConflict(order.orderNumber, error.body.status)
    : describeError(error);
}
