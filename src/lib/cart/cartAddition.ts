import { MEAL_PERIODS } from '@/constants/labels';
import { listOpenPeriods, type Schedule } from '@/lib/schedule/schedule';
import type { MealPeriod, MenuItem } from '@/services/generated';

import {
  countUnits,
  getLineQuantity,
  getMaxLineQuantity,
  MAX_CART_UNITS,
  MAX_LINE_QUANTITY,
  type CartLine,
} from './cart';

/** Returns how many more of `menuItemId` the line, cart and stock limits allow. */
export function getAddableQuantity(
  lines: CartLine[],
  menuItemId: string,
  remainingStock: number | null,
): number {
  const maxQuantity = Math.min(getMaxLineQuantity(lines, menuItemId), remainingStock ?? Infinity);
  return Math.max(0, maxQuantity - getLineQuantity(lines, menuItemId));
}

/** Names the limit that adding `addedQuantity` of `menuItemId` would exceed, or returns null. */
export function describeExceededLimit(
  lines: CartLine[],
  menuItemId: string,
  remainingStock: number | null,
  addedQuantity: number,
): string | null {
  const lineQuantity = getLineQuantity(lines, menuItemId) + addedQuantity;
  if (remainingStock !== null && lineQuantity > remainingStock) {
    return `Only ${remainingStock} left today, so you can't add more.`;
  }
  if (lineQuantity > MAX_LINE_QUANTITY) {
    return `You can order up to ${MAX_LINE_QUANTITY} of each item.`;
  }
  if (countUnits(lines) + addedQuantity > MAX_CART_UNITS) {
    return `Your cart holds up to ${MAX_CART_UNITS} items.`;
  }
  return null;
}

function haveCommonPeriod(items: MenuItem[], periods: readonly MealPeriod[]): boolean {
  return periods.some((period) => items.every((item) => item.mealPeriods.includes(period)));
}

/** Returns a warning if no open period serves both `addedItem` and all `cartItems`, else null. */
export function describePeriodConflict(
  addedItem: MenuItem,
  cartItems: MenuItem[],
  schedule: Schedule | null,
): string | null {
  const openPeriods = schedule === null ? MEAL_PERIODS : listOpenPeriods(schedule);
  if (haveCommonPeriod([addedItem, ...cartItems], openPeriods)) return null;

  const conflictingItem = cartItems.find(
    (item) => !haveCommonPeriod([addedItem, item], MEAL_PERIODS),
  );
  return conflictingItem
    ? `Added to cart, but it's for a different meal than ${conflictingItem.name}. Order them separately.`
    : 'Added to cart, but no open meal serves everything in your cart.';
}
