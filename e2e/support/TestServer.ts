import { randomUUID } from 'node:crypto';

import type {
  Menu,
  MenuItem,
  MenuItemUpdate,
  Order,
  OrderCreate,
  OrderStatus,
  Role,
  SignInResult,
  StaffOrderList,
} from '@/services/generated';

import logins from '../../dev/demo-data/logins.json';
import { DEFAULT_NOW } from '../../test/schoolTime';

export type Caller = Role | 'guest';

/** `empty` has only the manager, `menu` adds the logins and menu, and `demo` adds orders. */
type Dataset = 'empty' | 'menu' | 'demo';

type OrderOptions = Partial<Omit<OrderCreate, 'lines'>> & {
  caller?: Caller;
  deviceId?: string;
  /** Maps item names to quantities. */
  items?: Record<string, number>;
};

/** Arranges and reads the real server's state through its HTTP API. */
export class TestServer {
  private sessions = new Map<Role, Promise<SignInResult>>();

  constructor(readonly url: string) {}

  async callApi<Data = unknown>(
    caller: Caller,
    method: string,
    path: string,
    body?: unknown,
    deviceId: string = randomUUID(),
  ): Promise<Data> {
    const headers = new Headers({ 'Content-Type': 'application/json', 'X-Device-Id': deviceId });
    if (caller !== 'guest') {
      headers.set('Authorization', `Bearer ${(await this.getSession(caller)).token}`);
    }

    const response = await fetch(this.url + path, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  }

  /** Creates a new session for the demo login that has `role`. */
  async signIn(role: Role): Promise<SignInResult> {
    const { email } = logins.users.find((user) => user.role === role)!;
    await this.callApi('guest', 'POST', '/auth/code', { email });
    return this.callApi('guest', 'POST', '/auth/verify', { email, code: logins.signInCode });
  }

  private getSession(role: Role): Promise<SignInResult> {
    if (!this.sessions.has(role)) this.sessions.set(role, this.signIn(role));
    return this.sessions.get(role)!;
  }

  async resetData(dataset: Dataset, now = DEFAULT_NOW): Promise<void> {
    this.sessions.clear();
    await this.callApi('guest', 'POST', '/dev/reset', { dataset, now });
  }

  async setTime(now: string): Promise<void> {
    await this.callApi('guest', 'POST', '/dev/clock', { now });
  }

  async findItem(name: string): Promise<MenuItem> {
    const { items } = await this.callApi<Menu>('guest', 'GET', '/menu');
    const item = items.find((candidate) => candidate.name === name);
    if (!item) throw new Error(`The menu has no item named "${name}"`);
    return item;
  }

  async updateItem(name: string, changes: MenuItemUpdate): Promise<void> {
    const { id } = await this.findItem(name);
    await this.callApi('manager', 'PATCH', `/staff/items/${id}`, changes);
  }

  /** Lists today's orders as staff see them. */
  async listOrders(): Promise<Order[]> {
    const { orders } = await this.callApi<StaffOrderList>('staff', 'GET', '/staff/orders');
    return orders;
  }

  /** Defaults to one Pepperoni Slice for lunch, from a new guest device. */
  async createOrder({
    caller = 'guest',
    deviceId,
    items = { 'Pepperoni Slice': 1 },
    ...fields
  }: OrderOptions = {}): Promise<Order> {
    const lines = await Promise.all(
      Object.entries(items).map(async ([name, quantity]) => {
        const item = await this.findItem(name);
        return { menuItemId: item.id, unitPriceCents: item.priceCents, quantity };
      }),
    );
    const defaults = {
      firstName: 'Maya',
      lastName: 'Núñez',
      mealPeriod: 'lunch',
      paymentMethod: 'student_id',
    };
    return this.callApi(caller, 'POST', '/orders', { ...defaults, ...fields, lines }, deviceId);
  }

  async advanceOrder(order: Order, targetStatus: OrderStatus): Promise<Order> {
    let current = order;
    while (current.status !== targetStatus) {
      current = await this.callApi('staff', 'POST', `/staff/orders/${order.id}/advance`, {
        expectedStatus: current.status,
        markPaid: current.status === 'ready',
      });
    }
    return current;
  }
}
