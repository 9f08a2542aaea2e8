import { randomUUID } from 'node:crypto';

import type { Order, OrderCreate, OrderLineCreate, OrderStatus } from '@/services/generated';
import { zMenu, zOrder, zOrderPage, zSignInResult } from '@/services/generated/zod.gen';

import logins from '../../../dev/demo-data/logins.json';
import type { ApiRequest, ApiResponse } from '../../../dev/in-memory-server/types';

export type ContractServer = {
  handleRequest: (request: ApiRequest) => Promise<ApiResponse>;
  setTime: (now: string) => Promise<void>;
};

/** One phone, calling either server. Its parsing methods check the OpenAPI schemas. */
export class ContractClient {
  private readonly deviceId = randomUUID();
  token: string | null = null;

  constructor(private readonly server: ContractServer) {}

  sendRequest(
    method: string,
    path: string,
    fields: Partial<ApiRequest> = {},
  ): Promise<ApiResponse> {
    const { deviceId, token } = this;
    const defaults = { query: {}, body: undefined, idempotencyKey: null };
    return this.server.handleRequest({ ...defaults, method, path, deviceId, token, ...fields });
  }

  async verifyCode(email: string): Promise<void> {
    const body = { email, code: logins.signInCode };
    const response = await this.sendRequest('POST', '/auth/verify', { body });
    this.token = zSignInResult.parse(response.body).token;
  }

  async signIn(role: 'student' | 'staff'): Promise<this> {
    const { email } = logins.users.find((user) => user.role === role)!;
    await this.sendRequest('POST', '/auth/code', { body: { email } });
    await this.verifyCode(email);
    return this;
  }

  async buildLine(itemName = 'Pepperoni Slice'): Promise<OrderLineCreate> {
    const { items } = zMenu.parse((await this.sendRequest('GET', '/menu')).body);
    const item = items.find(({ name }) => name === itemName)!;
    return { menuItemId: item.id, unitPriceCents: item.priceCents, quantity: 2 };
  }

  /** Defaults to two Pepperoni Slices for lunch. */
  async requestOrder(
    fields: Partial<OrderCreate> = {},
    idempotencyKey = randomUUID(),
  ): Promise<ApiResponse> {
    const body: OrderCreate = {
      firstName: 'Maya',
      lastName: 'Núñez',
      mealPeriod: 'lunch',
      paymentMethod: 'cash',
      lines: [await this.buildLine()],
      ...fields,
    };
    return this.sendRequest('POST', '/orders', { body, idempotencyKey });
  }

  async createOrder(fields: Partial<OrderCreate> = {}): Promise<Order> {
    return zOrder.parse((await this.requestOrder(fields)).body);
  }

  async listOrderNumbers(): Promise<number[]> {
    const { orders } = zOrderPage.parse((await this.sendRequest('GET', '/orders/mine')).body);
    return orders.map((order) => order.orderNumber);
  }

  sendStaffAction(order: Order, action: string, body?: object): Promise<ApiResponse> {
    return this.sendRequest('POST', `/staff/orders/${order.id}/${action}`, { body });
  }

  async markReady(order: Order): Promise<Order> {
    for (const expectedStatus of ['received', 'preparing'] satisfies OrderStatus[]) {
      await this.sendStaffAction(order, 'advance', { expectedStatus });
    }
    return zOrder.parse((await this.sendRequest('GET', `/staff/orders/${order.id}`)).body);
  }
}
