import { formatTimeRange, getTimeOfDay } from '@/lib/time';
import type { Order, OrderLine, OrderStatus, PaymentMethod } from '@/services/generated';

const UNFINISHED_STATUSES: OrderStatus[] = ['received', 'preparing', 'ready'];

export function isOrderUnfinished(order: Order): boolean {
  return UNFINISHED_STATUSES.includes(order.status);
}

export function isOrderOpen(order: Order, today: string | undefined): boolean {
  return isOrderUnfinished(order) && order.serviceDate === today;
}

/** True for an order that the kitchen left unfinished on an earlier day. */
export function isOrderExpired(order: Order, today: string | undefined): boolean {
  return isOrderUnfinished(order) && today !== undefined && order.serviceDate < today;
}

export function isOrderPast(order: Order, today: string | undefined): boolean {
  return !isOrderUnfinished(order) || isOrderExpired(order, today);
}

/** Lists the `orders` that had another status in `previousOrders`. A new order is not a change. */
export function listStatusChanges(previousOrders: Order[], orders: Order[]): Order[] {
  const previousStatuses = new Map(previousOrders.map(({ id, status }) => [id, status]));
  return orders.filter(
    ({ id, status }) => previousStatuses.has(id) && previousStatuses.get(id) !== status,
  );
}

/** Returns the method really used if `order` is paid, else the one that the student chose. */
export function getEffectivePaymentMethod(order: Order): PaymentMethod {
  return order.paidMethod ?? order.paymentMethod;
}

/** The names of an order without an account are erased after 30 days. */
export function formatFullName(person: { firstName: string; lastName: string }): string {
  return `${person.firstName} ${person.lastName}`.trim() || 'Name removed';
}

/** Formats "12:05–12:10". */
export function formatPickupRange(pickup: Pick<Order, 'pickupStartsAt' | 'pickupEndsAt'>): string {
  return formatTimeRange(getTimeOfDay(pickup.pickupStartsAt), getTimeOfDay(pickup.pickupEndsAt));
}

/** Formats "2 Pepperoni Slice, Apple Juice". */
export function summarizeOrderLines(lines: OrderLine[]): string {
  return lines
    .map(({ quantity, nameSnapshot }) =>
      quantity > 1 ? `${quantity} ${nameSnapshot}` : nameSnapshot,
    )
    .join(', ');
}
