import type { Order, OrderCreate, OrderPage } from '@/services/generated';

import { HttpError } from './HttpError';
import {
  isSameRequest,
  priceLines,
  validateItems,
  validateOrderLimit,
  validatePeriodOpen,
  validatePrices,
} from './orderRules';
import {
  findOrder,
  insertOrder,
  listOwnedOrders,
  publishOrderEvents,
  serializeOrder,
} from './orders';
import { markCancelled } from './transitions';
import type { ApiResponse, RouteRequest, Routes, ServerState } from './types';

const PAGE_SIZE = 20;

function replayOrder(state: ServerState, order: Order, request: OrderCreate): ApiResponse<Order> {
  if (!isSameRequest(order, request, state.clock.getServiceDate())) {
    throw new HttpError(409, { code: 'idempotency_conflict', order });
  }
  return { status: 200, body: order };
}

function createOrder(state: ServerState, request: RouteRequest<OrderCreate>): ApiResponse<Order> {
  const { body, user, deviceId, idempotencyKey } = request;
  const existingOrder = listOwnedOrders(state, request).find(
    (order) => idempotencyKey !== null && order.idempotencyKey === idempotencyKey,
  );
  if (existingOrder) return replayOrder(state, serializeOrder(existingOrder), body);

  validatePeriodOpen(state, body);
  validateOrderLimit(state, request, body);
  validateItems(state, body);
  const lines = priceLines(state, body);
  validatePrices(body, lines);

  const order = insertOrder(state, {
    firstName: body.firstName,
    lastName: body.lastName,
    mealPeriod: body.mealPeriod,
    paymentMethod: body.paymentMethod,
    specialRequest: body.specialRequest ?? '',
    lines,
    userId: user?.id ?? null,
    deviceId: user ? null : deviceId,
    idempotencyKey,
  });
  publishOrderEvents(state, order);
  return { status: 201, body: serializeOrder(order) };
}

/** The cursor is the index of the page's first order. */
function listMyOrders(state: ServerState, request: RouteRequest): ApiResponse<OrderPage> {
  const ownedOrders = listOwnedOrders(state, request)
    .sort((first, second) => first.serviceDate.localeCompare(second.serviceDate))
    .reverse();
  const startIndex = Number(request.query.cursor ?? 0);
  const endIndex = startIndex + PAGE_SIZE;
  const orders = ownedOrders.slice(startIndex, endIndex).map(serializeOrder);
  const nextCursor = endIndex < ownedOrders.length ? String(endIndex) : null;
  return { status: 200, body: { orders, nextCursor } };
}

function cancelOrder(state: ServerState, request: RouteRequest): ApiResponse<Order> {
  const order = findOrder(listOwnedOrders(state, request), request.id);
  markCancelled(order);
  order.updatedAt = state.clock.getTime();
  publishOrderEvents(state, order);
  return { status: 200, body: serializeOrder(order) };
}

export const STUDENT_ORDER_ROUTES: Routes = {
  'POST /orders': createOrder,
  'GET /orders/mine': listMyOrders,
  'POST /orders/{id}/cancel': cancelOrder,
};
