import type { Order, OrderStatus, PaymentMethod } from '@/services/generated';

import type { FakeClock } from './FakeClock';
import { HttpError } from './HttpError';
import { buildPeriodAvailability } from './schedule';

const NEXT_STATUSES: Partial<Record<OrderStatus, OrderStatus>> = {
  received: 'preparing',
  preparing: 'ready',
  ready: 'collected',
};

function buildStatusConflict({ status }: Order): HttpError {
  return new HttpError(409, { code: 'status_conflict', status });
}

export function requireStatus(order: Order, ...allowedStatuses: OrderStatus[]): void {
  if (!allowedStatuses.includes(order.status)) throw buildStatusConflict(order);
}

export function advanceStatus(order: Order, clock: FakeClock): void {
  const nextStatus = NEXT_STATUSES[order.status];
  if (!nextStatus) throw buildStatusConflict(order);
  order.status = nextStatus;
  if (nextStatus === 'ready') order.readyAt = clock.getTime();
  if (nextStatus === 'collected') order.collectedAt = clock.getTime();
}

export function markPaid(order: Order, paymentMethod?: PaymentMethod | null): void {
  requireStatus(order, 'ready', 'collected');
  order.paid = true;
  order.paidMethod = paymentMethod ?? order.paidMethod ?? order.paymentMethod;
}

export function markCancelled(order: Order): void {
  requireStatus(order, 'received');
  order.status = 'cancelled';
}

export function markCancelledByStaff(order: Order, reason?: string | null): void {
  markCancelled(order);
  order.cancelledByStaff = true;
  order.cancellationReason = reason || null;
}

export function markNoShow(order: Order, clock: FakeClock): void {
  requireStatus(order, 'ready');
  const { pickupEndsAt } = buildPeriodAvailability(clock, order.mealPeriod, order.serviceDate);
  if (!clock.hasReached(pickupEndsAt)) throw new HttpError(409, { code: 'pickup_not_ended' });
  order.status = 'no_show';
}
