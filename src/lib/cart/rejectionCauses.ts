import { listOpenPeriods } from '@/lib/schedule/schedule';
import type { ApiErrorBody, Order } from '@/services/generated';

import type { CartLine } from './cart';
import { describeCartError, type CartValidationContext } from './cartValidation';

type CheckoutState = Omit<CartValidationContext, 'rejection'> & {
  lines: CartLine[];
  openOrders: Order[];
  isSignedIn: boolean;
};

export const MAX_OPEN_GUEST_ORDERS = 2;

function isAtOrderLimit({ openOrders, mealPeriod, isSignedIn }: CheckoutState): boolean {
  return isSignedIn
    ? openOrders.some((order) => order.userId !== null && order.mealPeriod === mealPeriod)
    : openOrders.length >= MAX_OPEN_GUEST_ORDERS;
}

/** True if the cached `state` shows the cause of `rejection`. */
export function hasRejectionCause(rejection: ApiErrorBody | null, state: CheckoutState): boolean {
  const { lines, schedule } = state;
  switch (rejection?.code) {
    case 'closed':
      return schedule !== null && !listOpenPeriods(schedule).includes(rejection.mealPeriod);
    case 'sign_in_required':
      return schedule?.guestOrdersAllowed === false;
    case 'limit':
      return isAtOrderLimit(state);
    case 'sold_out':
    case 'meal_period_mismatch':
    case 'insufficient_stock':
      return describeCartError(lines, { ...state, rejection: null }) !== null;
    default:
      return false;
  }
}
