import { MEAL_PERIOD_LABELS } from '@/constants/labels';
import { groupBy, type NonEmptyArray } from '@/lib/collections';
import { formatFullName } from '@/lib/orders/orders';
import { filterBySearch } from '@/lib/search';
import { formatCount, formatList } from '@/lib/text';
import { formatInstant, formatShortInstant } from '@/lib/time';
import type { Order } from '@/services/generated';

export const UNFINISHED_STAGES = ['received', 'preparing', 'ready'] as const;

/** A tab or column of Staff Orders. `done` holds collected, cancelled and no-show orders. */
export type OrderStage = (typeof UNFINISHED_STAGES)[number] | 'done';

const NAME_COLLATOR = new Intl.Collator('en-US', { sensitivity: 'base' });

export function isOrderUnprepared({ status }: Order): boolean {
  return status === 'received' || status === 'preparing';
}

/** Formats "12:05". */
export function formatPickupTime({ pickupStartsAt }: Order): string {
  return formatShortInstant(pickupStartsAt);
}

function getOrderStage({ status }: Order): OrderStage {
  return UNFINISHED_STAGES.find((stage) => stage === status) ?? 'done';
}

export function partitionByStage(orders: Order[]): Record<OrderStage, Order[]> {
  const stages: Record<OrderStage, Order[]> = { received: [], preparing: [], ready: [], done: [] };
  for (const order of orders) stages[getOrderStage(order)].push(order);
  return stages;
}

/** Returns the earliest pickup time first. Each group keeps the sequence of `orders`. */
export function groupByPickupTime(orders: Order[]): NonEmptyArray<Order>[] {
  return groupBy(orders, ({ pickupStartsAt }) => pickupStartsAt).sort(
    ([first], [second]) => Date.parse(first.pickupStartsAt) - Date.parse(second.pickupStartsAt),
  );
}

export function sortByLastName(orders: Order[]): Order[] {
  return [...orders].sort(
    (first, second) =>
      NAME_COLLATOR.compare(first.lastName, second.lastName) ||
      NAME_COLLATOR.compare(first.firstName, second.firstName),
  );
}

/** Matches a whole order number, or any part of a name. */
export function searchOrders(orders: Order[], searchText: string): Order[] {
  const digits = /^#?(\d+)$/.exec(searchText.trim())?.[1];
  return digits === undefined
    ? filterBySearch(orders, searchText, formatFullName)
    : orders.filter(({ orderNumber }) => orderNumber === Number(digits));
}

/** Says when or why a collected, cancelled or no-show order ended. */
export function describeOrderOutcome(order: Order): string {
  if (order.collectedAt !== null) return `at ${formatInstant(order.collectedAt)}`;
  if (order.status === 'no_show') return 'Not picked up';
  if (!order.cancelledByStaff) return 'by the student';
  return order.cancellationReason === null ? 'by staff' : `by staff: ${order.cancellationReason}`;
}

/** Formats "1 new snack order and 2 new lunch orders", or "" for no orders. */
export function describeNewOrders(orders: Order[]): string {
  const counts = groupBy(orders, ({ mealPeriod }) => mealPeriod).map((group) => {
    const periodName = MEAL_PERIOD_LABELS[group[0].mealPeriod].toLowerCase();
    return formatCount(group.length, `new ${periodName} order`);
  });
  return formatList(counts);
}
