import { ORDER_STATUS_LABELS } from '@/constants/labels';
import { groupBy, type NonEmptyArray } from '@/lib/collections';
import { formatDate } from '@/lib/dates';
import type { Order } from '@/services/generated';

import { formatPickupTime, groupByPickupTime, partitionByStage } from './staffOrders';

export type OrderGroup = { key: string; title: string; orders: NonEmptyArray<Order> };

export type OrderListRow =
  { type: 'header'; key: string; group: OrderGroup } | { type: 'order'; key: string; order: Order };

export function buildPickupGroups(orders: Order[]): OrderGroup[] {
  return groupByPickupTime(orders).map((group) => ({
    key: group[0].pickupStartsAt,
    title: `Pickup ${formatPickupTime(group[0])}`,
    orders: group,
  }));
}

/** Groups unfinished orders by service date, latest first, and then by status. */
export function buildUnfinishedGroups(orders: Order[]): OrderGroup[] {
  const { received, preparing, ready } = partitionByStage(orders);
  return groupBy([...received, ...preparing, ...ready], ({ serviceDate }) => serviceDate)
    .sort(([first], [second]) => Date.parse(second.serviceDate) - Date.parse(first.serviceDate))
    .flatMap((dailyOrders) => groupBy(dailyOrders, ({ status }) => status))
    .map((group) => {
      const [{ serviceDate, status }] = group;
      return {
        key: `${serviceDate} ${status}`,
        title: `${formatDate(serviceDate, 'monthAndDay')} · ${ORDER_STATUS_LABELS[status]}`,
        orders: group,
      };
    });
}

export function buildOrderListRows(groups: OrderGroup[]): OrderListRow[] {
  return groups.flatMap((group): OrderListRow[] => [
    { type: 'header', key: group.key, group },
    ...group.orders.map((order): OrderListRow => ({ type: 'order', key: order.id, order })),
  ]);
}
