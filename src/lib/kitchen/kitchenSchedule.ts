import { MEAL_PERIODS } from '@/constants/labels';
import { isOrderUnfinished } from '@/lib/orders/orders';
import { findPeriod, type Schedule } from '@/lib/schedule/schedule';
import { formatInstant, MILLISECONDS_PER_MINUTE } from '@/lib/time';
import type { MealPeriod, Order } from '@/services/generated';

import { isOrderUnprepared } from './staffOrders';

const NEW_ORDER_DURATION_MS = 2 * MILLISECONDS_PER_MINUTE;

type ServicePeriod = { serviceDate: string | undefined; mealPeriod: MealPeriod };

/** Returns the instant at which a period's pickup will end, or null if it has ended. */
function getUpcomingPickupEnd(
  { serviceDate, mealPeriod }: ServicePeriod,
  schedule: Schedule | null,
): string | null {
  if (schedule === null || serviceDate !== schedule.serviceDate) return null;
  const endsAt = findPeriod(schedule, mealPeriod)?.pickupEndsAt;
  return endsAt !== undefined && schedule.nowMs < Date.parse(endsAt) ? endsAt : null;
}

/** Says why a ready `order` cannot be marked as a no-show yet. Returns null if it can. */
export function describeNoShowRestriction(order: Order, schedule: Schedule | null): string | null {
  const endsAt = getUpcomingPickupEnd(order, schedule);
  return endsAt === null ? null : `Available once pickup ends at ${formatInstant(endsAt)}`;
}

export function isOrderLate(order: Order, schedule: Schedule | null): boolean {
  if (schedule === null || !isOrderUnprepared(order)) return false;
  return schedule.nowMs >= Date.parse(order.pickupStartsAt);
}

export function isOrderNew(order: Order, schedule: Schedule | null): boolean {
  if (schedule === null || order.status !== 'received') return false;
  return schedule.nowMs - Date.parse(order.createdAt) < NEW_ORDER_DURATION_MS;
}

function listPeriods(orders: Order[]): MealPeriod[] {
  return MEAL_PERIODS.filter((period) => orders.some(({ mealPeriod }) => mealPeriod === period));
}

type WorkingPeriodOptions = {
  orders: Order[];
  serviceDate: string | undefined;
  schedule: Schedule | null;
  currentPeriod: MealPeriod | null;
};

/**
 * Returns the period that the kitchen is working on. `currentPeriod` is kept until its work is
 * over, so that a list in use is never replaced.
 */
export function selectWorkingPeriod({
  orders,
  serviceDate,
  schedule,
  currentPeriod,
}: WorkingPeriodOptions): MealPeriod {
  const orderedPeriods = listPeriods(orders);
  const unfinishedPeriods = listPeriods(orders.filter(isOrderUnfinished));
  const remainingPeriods = MEAL_PERIODS.filter((mealPeriod) =>
    getUpcomingPickupEnd({ serviceDate, mealPeriod }, schedule),
  );
  const activePeriods = remainingPeriods.filter((period) => orderedPeriods.includes(period));

  if (currentPeriod && [...unfinishedPeriods, ...activePeriods].includes(currentPeriod)) {
    return currentPeriod;
  }
  return (
    activePeriods.find((period) => unfinishedPeriods.includes(period)) ??
    activePeriods[0] ??
    remainingPeriods[0] ??
    orderedPeriods.at(-1) ??
    'lunch'
  );
}
