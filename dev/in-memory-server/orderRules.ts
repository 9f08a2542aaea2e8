import { calculateTotalCents } from '@/lib/cart/cart';
import { getWeekday } from '@/lib/dates';
import { isOrderOpen } from '@/lib/orders/orders';
import type { MenuItem, Order, OrderCreate, OrderLine } from '@/services/generated';

import { HttpError } from './HttpError';
import { buildMenu } from './menuRoutes';
import { buildOrderLine, listOwnedOrders } from './orders';
import { buildPeriodAvailability } from './schedule';
import type { Caller, ServerState } from './types';

const MAX_OPEN_GUEST_ORDERS = 2;

function serializeContent(order: Order | OrderCreate): string {
  const { firstName, lastName, mealPeriod, paymentMethod, specialRequest } = order;
  const lines = order.lines.map(({ menuItemId, quantity }) => `${menuItemId}:${quantity}`).sort();
  return JSON.stringify([
    firstName,
    lastName,
    mealPeriod,
    paymentMethod,
    specialRequest ?? '',
    lines,
  ]);
}

export function isSameRequest(order: Order, request: OrderCreate, serviceDate: string): boolean {
  return order.serviceDate === serviceDate && serializeContent(order) === serializeContent(request);
}

export function validatePeriodOpen({ clock }: ServerState, { mealPeriod }: OrderCreate): void {
  if (!buildPeriodAvailability(clock, mealPeriod).isOpen) {
    throw new HttpError(409, { code: 'closed', mealPeriod });
  }
}

export function validateOrderLimit(state: ServerState, caller: Caller, request: OrderCreate): void {
  const openOrders = listOwnedOrders(state, caller).filter((order) =>
    isOrderOpen(order, state.clock.getServiceDate()),
  );
  const isAtLimit = caller.user
    ? openOrders.some(({ userId, mealPeriod }) => userId && mealPeriod === request.mealPeriod)
    : openOrders.length >= MAX_OPEN_GUEST_ORDERS;
  if (isAtLimit) throw new HttpError(409, { code: 'limit' });
}

function listOrderableItems(state: ServerState): MenuItem[] {
  const { items, specials } = buildMenu(state);
  const special = specials.find(
    ({ weekday }) => weekday === getWeekday(state.clock.getServiceDate()),
  );
  return items.filter(
    (item) => !item.soldOut && (!item.specialOnly || item.id === special?.menuItemId),
  );
}

function requireItems(
  request: OrderCreate,
  allowedItems: MenuItem[],
  code: 'sold_out' | 'meal_period_mismatch',
): void {
  const menuItemIds = request.lines
    .map((line) => line.menuItemId)
    .filter((menuItemId) => !allowedItems.some(({ id }) => id === menuItemId));
  if (menuItemIds.length > 0) throw new HttpError(409, { code, menuItemIds });
}

export function validateItems(state: ServerState, request: OrderCreate): void {
  const orderableItems = listOrderableItems(state);
  requireItems(request, orderableItems, 'sold_out');
  const periodItems = orderableItems.filter((item) =>
    item.mealPeriods.includes(request.mealPeriod),
  );
  requireItems(request, periodItems, 'meal_period_mismatch');
}

/** Returns the lines of `request` at the menu's current prices. */
export function priceLines(state: ServerState, request: OrderCreate): OrderLine[] {
  return request.lines.flatMap(({ menuItemId, quantity }) =>
    state.items.filter(({ id }) => id === menuItemId).map((item) => buildOrderLine(item, quantity)),
  );
}

export function validatePrices(request: OrderCreate, pricedLines: OrderLine[]): void {
  const totalCents = calculateTotalCents(pricedLines);
  const unitPrices = Object.fromEntries(
    pricedLines.map((line) => [line.menuItemId, line.unitPriceCents]),
  );
  const isAccepted = request.confirmPriceChange
    ? request.confirmedTotalCents === totalCents
    : request.lines.every((line) => line.unitPriceCents === unitPrices[line.menuItemId]);
  if (!isAccepted) throw new HttpError(409, { code: 'price_changed', totalCents, unitPrices });
}
