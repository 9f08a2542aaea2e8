import { isOrderUnfinished } from '@/lib/orders/orders';
import type {
  BulkOrderRequest,
  BulkOrderResult,
  Order,
  OrderAdvanceRequest,
  OrderCancellationRequest,
  OrderPaymentRequest,
  StaffOrderList,
} from '@/services/generated';

import type { FakeClock } from './FakeClock';
import { HttpError } from './HttpError';
import { findOrder, publishOrderEvents, serializeStaffOrder } from './orders';
import {
  advanceStatus,
  markCancelledByStaff,
  markNoShow,
  markPaid,
  requireStatus,
} from './transitions';
import type { ApiResponse, RouteRequest, Routes, ServerState } from './types';

function listOrders(state: ServerState, { query }: RouteRequest): ApiResponse<StaffOrderList> {
  const serviceDate = query.serviceDate ?? state.clock.getServiceDate();
  const orders = state.orders
    .filter((order) => order.serviceDate === serviceDate)
    .filter((order) => !query.mealPeriod || order.mealPeriod === query.mealPeriod);
  return { status: 200, body: { orders: orders.map(serializeStaffOrder) } };
}

function listUnfinishedOrders(state: ServerState): ApiResponse<StaffOrderList> {
  const orders = state.orders.filter(
    (order) => isOrderUnfinished(order) && order.serviceDate < state.clock.getServiceDate(),
  );
  return { status: 200, body: { orders: orders.map(serializeStaffOrder) } };
}

function getOrder(state: ServerState, { id }: RouteRequest): ApiResponse<Order> {
  return { status: 200, body: serializeStaffOrder(findOrder(state.orders, id)) };
}

function updateOrder(state: ServerState, id: string, applyChange: (order: Order) => void): Order {
  const order = findOrder(state.orders, id);
  applyChange(order);
  order.updatedAt = state.clock.getTime();
  publishOrderEvents(state, order);
  return serializeStaffOrder(order);
}

function createUpdateHandler<Body>(
  applyChange: (order: Order, body: Body, clock: FakeClock) => void,
): (state: ServerState, request: RouteRequest<Body>) => ApiResponse<Order> {
  return (state, { id, body }) => ({
    status: 200,
    body: updateOrder(state, id, (order) => applyChange(order, body, state.clock)),
  });
}

function advanceOrder(order: Order, request: OrderAdvanceRequest, clock: FakeClock): void {
  requireStatus(order, request.expectedStatus);
  if (request.markPaid) {
    requireStatus(order, 'ready');
    markPaid(order, request.paymentMethod);
  }
  advanceStatus(order, clock);
}

function applyBulkAction(order: Order, request: BulkOrderRequest, clock: FakeClock): void {
  switch (request.action) {
    case 'advance':
      requireStatus(order, 'received', 'preparing');
      return advanceStatus(order, clock);
    case 'no_show':
      return markNoShow(order, clock);
    case 'cancel':
      return markCancelledByStaff(order, request.reason);
  }
}

function updateOrders(
  state: ServerState,
  { body }: RouteRequest<BulkOrderRequest>,
): ApiResponse<BulkOrderResult> {
  const result: BulkOrderResult = { updated: [], skipped: [] };
  for (const { id, expectedStatus } of body.orders) {
    try {
      const updatedOrder = updateOrder(state, id, (order) => {
        requireStatus(order, expectedStatus);
        applyBulkAction(order, body, state.clock);
      });
      result.updated.push(updatedOrder);
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const { orderNumber = null, status = null } =
        state.orders.find((order) => order.id === id) ?? {};
      result.skipped.push({ id, orderNumber, status });
    }
  }
  return { status: 200, body: result };
}

export const STAFF_ORDER_ROUTES: Routes = {
  'GET /staff/orders': listOrders,
  'GET /staff/orders/unfinished': listUnfinishedOrders,
  'GET /staff/orders/{id}': getOrder,
  'POST /staff/orders/bulk': updateOrders,
  'POST /staff/orders/{id}/advance': createUpdateHandler(advanceOrder),
  'POST /staff/orders/{id}/paid': createUpdateHandler((order, body?: OrderPaymentRequest) =>
    markPaid(order, body?.paymentMethod),
  ),
  'POST /staff/orders/{id}/cancel': createUpdateHandler((order, body?: OrderCancellationRequest) =>
    markCancelledByStaff(order, body?.reason),
  ),
  'POST /staff/orders/{id}/no-show': createUpdateHandler((order, _body, clock) =>
    markNoShow(order, clock),
  ),
};
