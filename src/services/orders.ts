import type { ApiClient } from './apiClient';
import type { Order, OrderCreate, OrderPage } from './generated';

export function createOrder(
  api: ApiClient,
  request: OrderCreate,
  idempotencyKey: string,
): Promise<Order> {
  return api.request({
    method: 'POST',
    url: '/orders',
    data: request,
    headers: { 'Idempotency-Key': idempotencyKey },
  });
}

export function fetchMyOrders(api: ApiClient, cursor: string | null): Promise<OrderPage> {
  return api.request({ url: '/orders/mine', params: { cursor } });
}

export function cancelOrder(api: ApiClient, orderId: string): Promise<Order> {
  return api.request({ method: 'POST', url: `/orders/${orderId}/cancel` });
}
