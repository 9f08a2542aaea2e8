import type { ApiClient } from './apiClient';
import type {
  BulkAction,
  BulkOrderRequest,
  BulkOrderResult,
  Order,
  OrderAdvanceRequest,
  OrderCancellationRequest,
  OrderPaymentRequest,
  StaffOrderList,
} from './generated';

/** The server's limit for `BulkOrderRequest.orders`. */
const MAX_BULK_ORDER_COUNT = 800;

export type OrderUpdate = { order: Order } & (
  | { action: 'advance'; request: OrderAdvanceRequest }
  | { action: 'paid'; request: OrderPaymentRequest }
  | { action: 'cancel'; request: OrderCancellationRequest }
  | { action: 'no-show'; request?: undefined }
);

export type BulkOrderUpdate = { action: BulkAction; orders: Order[]; reason?: string };

/** `serviceDate` defaults to today. */
export async function fetchStaffOrders(api: ApiClient, serviceDate?: string): Promise<Order[]> {
  const list = await api.request<StaffOrderList>({ url: '/staff/orders', params: { serviceDate } });
  return list.orders;
}

export async function fetchUnfinishedOrders(api: ApiClient): Promise<Order[]> {
  const list = await api.request<StaffOrderList>({ url: '/staff/orders/unfinished' });
  return list.orders;
}

export function fetchStaffOrder(api: ApiClient, orderId: string): Promise<Order> {
  return api.request({ url: `/staff/orders/${orderId}` });
}

export function updateOrder(
  api: ApiClient,
  { order, action, request }: OrderUpdate,
): Promise<Order> {
  return api.request({ method: 'POST', url: `/staff/orders/${order.id}/${action}`, data: request });
}

/** The server skips each order whose status is no longer the one in `orders`. */
export async function updateOrdersInBulk(
  api: ApiClient,
  { action, orders, reason }: BulkOrderUpdate,
): Promise<BulkOrderResult> {
  const entries = orders.map(({ id, status }) => ({ id, expectedStatus: status }));
  const result: BulkOrderResult = { updated: [], skipped: [] };
  for (let offset = 0; offset < entries.length; offset += MAX_BULK_ORDER_COUNT) {
    const data: BulkOrderRequest = {
      action,
      reason,
      orders: entries.slice(offset, offset + MAX_BULK_ORDER_COUNT),
    };
    const { updated, skipped } = await api.request<BulkOrderResult>({
      method: 'POST',
      url: '/staff/orders/bulk',
      data,
    });
    result.updated.push(...updated);
    result.skipped.push(...skipped);
  }
  return result;
}
