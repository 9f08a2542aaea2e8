import { MEAL_PERIOD_LABELS } from '@/constants/labels';
import { getItemRestriction, getRemainingStock } from '@/lib/menu/itemAvailability';
import type { Schedule } from '@/lib/schedule/schedule';
import type { ApiErrorBody, MealPeriod, Menu } from '@/services/generated';

import type { CartLine } from './cart';

/** Why a cart line prevents sending. `message` is shown on the line. */
export type LineError = { kind: 'unavailable' | 'meal_period' | 'stock'; message: string };

export type CartValidationContext = {
  menu: Menu | undefined;
  schedule: Schedule | null;
  mealPeriod: MealPeriod | null;
  /** The server's answer to this cart, which is newer than `menu` and `schedule`. */
  rejection: ApiErrorBody | null;
};

function isLineUnavailable(
  menuItemId: string,
  { menu, schedule, rejection }: CartValidationContext,
): boolean {
  if (rejection?.code === 'sold_out' && rejection.menuItemIds.includes(menuItemId)) return true;
  if (!menu) return false;
  const item = menu.items.find(({ id }) => id === menuItemId);
  if (!item) return true;
  const restriction = getItemRestriction(item, menu.specials, schedule);
  return restriction !== null && restriction.kind !== 'closed';
}

function isLineServed(
  menuItemId: string,
  period: MealPeriod,
  context: CartValidationContext,
): boolean {
  const { menu, rejection } = context;
  if (rejection?.code === 'meal_period_mismatch') {
    return !rejection.menuItemIds.includes(menuItemId);
  }
  return menu?.items.find(({ id }) => id === menuItemId)?.mealPeriods.includes(period) ?? true;
}

/** Returns null for an item without a daily stock. */
export function getLineStock(
  menuItemId: string,
  { schedule, rejection }: CartValidationContext,
): number | null {
  const rejectedStock = rejection?.code === 'insufficient_stock' ? rejection.remainingStock : {};
  return rejectedStock[menuItemId] ?? getRemainingStock(menuItemId, schedule);
}

export function getLineError(line: CartLine, context: CartValidationContext): LineError | null {
  const { mealPeriod } = context;
  if (isLineUnavailable(line.menuItemId, context)) {
    return { kind: 'unavailable', message: 'No longer available' };
  }
  if (mealPeriod !== null && !isLineServed(line.menuItemId, mealPeriod, context)) {
    const message = `Not served at ${MEAL_PERIOD_LABELS[mealPeriod].toLowerCase()}`;
    return { kind: 'meal_period', message };
  }
  const remainingStock = getLineStock(line.menuItemId, context);
  if (remainingStock !== null && line.quantity > remainingStock) {
    return { kind: 'stock', message: `Only ${remainingStock} left` };
  }
  return null;
}

/** Says what must change before `lines` can be sent. Returns null if nothing must. */
export function describeCartError(
  lines: CartLine[],
  context: CartValidationContext,
): string | null {
  const errorKinds = lines.map((line) => getLineError(line, context)?.kind);
  const unavailableCount = errorKinds.filter((kind) => kind === 'unavailable').length;
  if (unavailableCount > 0) {
    return `Remove the unavailable ${unavailableCount === 1 ? 'item' : 'items'} to send`;
  }
  if (errorKinds.includes('meal_period')) return 'Change the meal period or remove the item';
  if (errorKinds.includes('stock')) return 'Lower the quantity to send';
  return null;
}
