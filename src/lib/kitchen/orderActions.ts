import { groupBy } from '@/lib/collections';
import { formatCount, formatList } from '@/lib/text';
import type {
  Order,
  OrderAdvanceRequest,
  OrderStatus,
  PaymentMethod,
  SkippedOrder,
} from '@/services/generated';

const ADVANCE_LABELS: Partial<Record<OrderStatus, string>> = {
  received: 'Start preparing',
  preparing: 'Mark ready',
};

/** Each completes "Order 12 was …". */
const CONFLICT_CAUSES: Record<OrderStatus, string> = {
  received: 'not started yet',
  preparing: 'already started',
  ready: 'already marked ready',
  collected: 'already collected',
  cancelled: 'cancelled',
  no_show: 'marked as a no-show',
};

export function getCollectionLabel({ paid }: Order): string {
  return paid ? 'Mark collected' : 'Paid and collected';
}

/** Returns undefined for an order that has no next status. */
export function getAdvanceLabel(order: Order): string | undefined {
  return order.status === 'ready' ? getCollectionLabel(order) : ADVANCE_LABELS[order.status];
}

/** Collecting an unpaid order also records its payment, by default with the student's method. */
export function buildAdvanceRequest(
  { status, paid }: Order,
  paymentMethod?: PaymentMethod,
): OrderAdvanceRequest {
  return status === 'ready' && !paid
    ? { expectedStatus: status, markPaid: true, paymentMethod }
    : { expectedStatus: status };
}

export function describeStatusConflict(orderNumber: number, currentStatus: OrderStatus): string {
  return `Order ${orderNumber} was ${CONFLICT_CAUSES[currentStatus]}, so nothing was changed.`;
}

/** Returns one sentence for each current status among `skippedOrders`. */
export function describeSkippedOrders(skippedOrders: SkippedOrder[]): string[] {
  return groupBy(skippedOrders, ({ status }) => status).map((group) => {
    const [{ status }] = group;
    if (status === null) return `${formatCount(group.length, 'order')} could not be found.`;
    const numbers = formatList(group.map(({ orderNumber }) => String(orderNumber)));
    const subject = group.length === 1 ? `Order ${numbers} was` : `Orders ${numbers} were`;
    return `${subject} ${CONFLICT_CAUSES[status]}.`;
  });
}
