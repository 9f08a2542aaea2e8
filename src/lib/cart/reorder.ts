import { getItemRestriction, getRemainingStock } from '@/lib/menu/itemAvailability';
import { isOrderOpen, isOrderPast } from '@/lib/orders/orders';
import { listOpenPeriods, type Schedule } from '@/lib/schedule/schedule';
import { formatList } from '@/lib/text';
import type { Menu, Order, OrderLine } from '@/services/generated';

import type { CartLine } from './cart';

/** The units of a past order that cannot be ordered now. `reason` is shown to the student. */
export type OmittedLine = { menuItemId: string; name: string; quantity: number; reason: string };

type Reorder = { lines: CartLine[]; omittedLines: OmittedLine[] };

function buildLineReorder(line: OrderLine, menu: Menu, schedule: Schedule | null): Reorder {
  const { menuItemId, quantity } = line;
  const item = menu.items.find(({ id }) => id === menuItemId);
  const name = item?.name ?? line.nameSnapshot;
  const restriction = item && getItemRestriction(item, menu.specials, schedule);
  if (!item || restriction) {
    const reason = restriction?.label ?? 'No longer on the menu';
    return { lines: [], omittedLines: [{ menuItemId, name, quantity, reason }] };
  }

  const addedQuantity = Math.min(quantity, getRemainingStock(menuItemId, schedule) ?? quantity);
  const omittedLine = {
    menuItemId,
    name,
    quantity: quantity - addedQuantity,
    reason: `Only ${addedQuantity} left`,
  };
  return {
    lines: [{ menuItemId, name, unitPriceCents: item.priceCents, quantity: addedQuantity }],
    omittedLines: omittedLine.quantity > 0 ? [omittedLine] : [],
  };
}

/** Splits `order` into what can be ordered now, at today's prices, and what cannot. */
export function buildReorder(order: Order, menu: Menu, schedule: Schedule | null): Reorder {
  const lineReorders = order.lines.map((line) => buildLineReorder(line, menu, schedule));
  return {
    lines: lineReorders.flatMap(({ lines }) => lines),
    omittedLines: lineReorders.flatMap(({ omittedLines }) => omittedLines),
  };
}

type ReorderContext = { menu: Menu; schedule: Schedule | null; today: string | undefined };

/**
 * Returns the newest past order that can be sent again unchanged, else the newest past order.
 * Collected orders take precedence in both cases.
 */
export function findOrderToRepeat(
  orders: Order[],
  { menu, schedule, today }: ReorderContext,
): Order | undefined {
  const candidates = [
    ...orders.filter(({ status }) => status === 'collected'),
    ...orders.filter((order) => order.status !== 'collected' && isOrderPast(order, today)),
  ];
  const openOrders = orders.filter((order) => isOrderOpen(order, today));
  const availablePeriods = (schedule ? listOpenPeriods(schedule) : []).filter(
    (period) => !openOrders.some(({ mealPeriod }) => mealPeriod === period),
  );
  const repeatableOrder = candidates.find(
    (order) =>
      availablePeriods.includes(order.mealPeriod) &&
      buildReorder(order, menu, schedule).omittedLines.length === 0,
  );
  return repeatableOrder ?? candidates[0];
}

/** Formats "Left out: 1 × Milk (Sold out) and 2 × Street Tacos (Served Tuesday)." */
export function describeOmittedLines(omittedLines: OmittedLine[]): string {
  const descriptions = omittedLines.map(
    ({ quantity, name, reason }) => `${quantity} × ${name} (${reason})`,
  );
  return `Left out: ${formatList(descriptions)}.`;
}
