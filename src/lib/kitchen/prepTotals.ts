import { countUnits } from '@/lib/cart/cart';
import { groupBy } from '@/lib/collections';
import type { Order } from '@/services/generated';

import { isOrderUnprepared } from './staffOrders';

export type PrepTotal = {
  menuItemId: string;
  name: string;
  orderedCount: number;
  remainingCount: number;
};

/** Totals each item over the orders that are not cancelled, with the most still to make first. */
export function calculatePrepTotals(orders: Order[]): PrepTotal[] {
  const lines = orders
    .filter(({ status }) => status !== 'cancelled')
    .flatMap((order) =>
      order.lines.map((line) => ({ ...line, isUnprepared: isOrderUnprepared(order) })),
    );

  return groupBy(lines, ({ menuItemId }) => menuItemId)
    .map((itemLines) => ({
      menuItemId: itemLines[0].menuItemId,
      name: itemLines[0].nameSnapshot,
      orderedCount: countUnits(itemLines),
      remainingCount: countUnits(itemLines.filter(({ isUnprepared }) => isUnprepared)),
    }))
    .sort((first, second) => second.remainingCount - first.remainingCount);
}
