import type { Category, MenuItem, Order, RegistrationRequest, User } from '@/services/generated';

import type { EventBroker } from './EventBroker';
import type { FakeClock } from './FakeClock';

/** `deviceId` is null for an order that a user created. */
export type StoredOrder = Order & { deviceId: string | null };

export type ServerState = {
  clock: FakeClock;
  events: EventBroker;
  categories: Category[];
  items: MenuItem[];
  orders: StoredOrder[];
  users: User[];
  usersByToken: Map<string, User>;
  /** Maps each email that has an unused sign-in code to its registration, if it has one. */
  pendingSignIns: Map<string, RegistrationRequest | null>;
};

export type ApiRequest<Body = unknown> = {
  method: string;
  path: string;
  query: Record<string, string | null | undefined>;
  body: Body;
  deviceId: string;
  token: string | null;
  idempotencyKey: string | null;
};

/** `contentType` defaults to JSON. */
export type ApiResponse<Body = unknown> = { status: number; body?: Body; contentType?: string };

export type Caller = { deviceId: string; user: User | null };

/** `id` is the value of the path's `{id}` segment. */
export type RouteRequest<Body = unknown> = ApiRequest<Body> & Caller & { id: string };

/** Maps a method and path, such as "POST /orders/{id}/cancel", to its handler. */
export type Routes = Record<
  string,
  (state: ServerState, request: RouteRequest<never>) => ApiResponse
>;
