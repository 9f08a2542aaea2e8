import { calculateTotalCents } from '@/lib/cart/cart';
import type { MenuItem, Order, OrderLine } from '@/services/generated';

import { isStaff } from './access';
import type { FakeClock } from './FakeClock';
import { HttpError } from './HttpError';
import { generateId } from './ids';
import { buildPeriodAvailability } from './schedule';
import type { Caller, ServerState, StoredOrder } from './types';

type OrderFields = Partial<StoredOrder> &
  Pick<Order, 'firstName' | 'lastName' | 'mealPeriod' | 'paymentMethod' | 'lines'>;

export function buildOrderLine(item: MenuItem, quantity: number): OrderLine {
  return {
    menuItemId: item.id,
    nameSnapshot: item.name,
    unitPriceCents: item.priceCents,
    quantity,
  };
}

export function buildStoredOrder(clock: FakeClock, fields: OrderFields): StoredOrder {
  const serviceDate = fields.serviceDate ?? clock.getServiceDate();
  const period = buildPeriodAvailability(clock, fields.mealPeriod, serviceDate);
  return {
    id: generateId(),
    orderNumber: 1,
    serviceDate,
    status: 'received',
    specialRequest: '',
    paid: false,
    paidMethod: null,
    totalCents: calculateTotalCents(fields.lines),
    userId: null,
    deviceId: null,
    pickupSlotStart: null,
    pickupStartsAt: period.pickupStartsAt,
    pickupEndsAt: period.pickupEndsAt,
    cancelledByStaff: false,
    cancellationReason: null,
    idempotencyKey: null,
    createdAt: clock.getTime(),
    updatedAt: clock.getTime(),
    readyAt: null,
    collectedAt: null,
    ...fields,
  };
}

export function insertOrder(state: ServerState, fields: OrderFields): StoredOrder {
  const serviceDate = fields.serviceDate ?? state.clock.getServiceDate();
  const orderNumber = state.orders.filter((order) => order.serviceDate === serviceDate).length + 1;
  const order = buildStoredOrder(state.clock, { orderNumber, ...fields });
  state.orders.push(order);
  return order;
}

export function findOrder(orders: StoredOrder[], orderId: string): StoredOrder {
  const order = orders.find(({ id }) => id === orderId);
  if (!order) throw new HttpError(404, { code: 'not_found' });
  return order;
}

function isOrderOwner(state: ServerState, order: StoredOrder, { user, deviceId }: Caller): boolean {
  if (order.userId !== null) return order.userId === user?.id;
  return order.deviceId === deviceId && order.serviceDate === state.clock.getServiceDate();
}

export function listOwnedOrders(state: ServerState, caller: Caller): StoredOrder[] {
  return state.orders.filter((order) => isOrderOwner(state, order, caller));
}

export function publishOrderEvents(state: ServerState, order: StoredOrder): void {
  state.events.publishEvent('my_orders', (caller) => isOrderOwner(state, order, caller));
  state.events.publishEvent('staff_orders', isStaff);
}

export function serializeOrder({ deviceId: _deviceId, ...order }: StoredOrder): Order {
  return order;
}

export function serializeStaffOrder(order: StoredOrder): Order {
  return { ...serializeOrder(order), idempotencyKey: null };
}
