import { AxiosError } from 'axios';

import type { Connectivity, Credentials, EventSocket, EventSocketHandlers } from '@/platform/types';
import { EVENT_COALESCING_INTERVAL_MS } from '@/services/eventInvalidation';
import type { Availability, EventType, MenuItem, Role } from '@/services/generated';

import { buildAvailability, buildUser, DEFAULT_ORDER_FIELDS } from './factories';
import { DEFAULT_NOW } from './schoolTime';
import { advanceTime, flushUpdates } from './timers';
import { createSession } from '../dev/in-memory-server/accountRoutes';
import { buildDemoUsers, findItemByName } from '../dev/in-memory-server/demoData';
import { HttpError, type ErrorDetails } from '../dev/in-memory-server/HttpError';
import { getRouteName, InMemoryServer } from '../dev/in-memory-server/InMemoryServer';
import { insertOrder } from '../dev/in-memory-server/orders';
import type { ApiRequest, ApiResponse, StoredOrder } from '../dev/in-memory-server/types';

const ABNORMAL_CLOSE_CODE = 1006;

type Stub = (request: ApiRequest) => ApiResponse | Promise<ApiResponse>;

function matchesRoute(request: ApiRequest, route: string): boolean {
  return route === getRouteName(request) || route === `${request.method} ${request.path}`;
}

function buildNetworkError(): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/**
 * The in-memory server with controls for tests. A `route` is a method and a path, in which `{id}`
 * matches any UUID: "GET /menu", "PATCH /staff/items/{id}".
 */
export class ControllableServer extends InMemoryServer {
  private isOnline = true;
  private readonly requests: ApiRequest[] = [];
  private readonly stubs = new Map<string, Stub>();
  private readonly connectivityListeners = new Set<(isOnline: boolean) => void>();

  readonly connectivity: Connectivity = {
    subscribe: (listener) => {
      this.connectivityListeners.add(listener);
      return () => this.connectivityListeners.delete(listener);
    },
    refresh: jest.fn(),
  };

  constructor(now = DEFAULT_NOW) {
    super(now);
    this.users = buildDemoUsers();
  }

  override async handleRequest(request: ApiRequest): Promise<ApiResponse> {
    if (!this.isOnline) throw buildNetworkError();
    this.requests.push(request);
    for (const [route, stub] of this.stubs) {
      if (matchesRoute(request, route)) return stub(request);
    }
    return super.handleRequest(request);
  }

  override openEventSocket(handlers: EventSocketHandlers): EventSocket {
    if (this.isOnline) return super.openEventSocket(handlers);
    setTimeout(() => handlers.onClose(ABNORMAL_CLOSE_CODE));
    return { send: jest.fn(), close: jest.fn() };
  }

  createCredentials(role: Role): Credentials {
    const user = this.users.find(({ id }) => id === buildUser(role).id)!;
    return { token: createSession(this, user).token, userId: user.id };
  }

  /** Returns the stored item. A change to it emits no event. */
  findItem(name: string): MenuItem {
    return findItemByName(this.items, name);
  }

  /** Stores an order with no validation or event. `deviceId` or `userId` sets its owner. */
  addOrder(fields: Partial<StoredOrder> = {}): StoredOrder {
    return insertOrder(this, { ...DEFAULT_ORDER_FIELDS, ...fields });
  }

  /** Lists the requests that reached the server. */
  listRequests(route: string): ApiRequest[] {
    return this.requests.filter((request) => matchesRoute(request, route));
  }

  stubRoute(route: string, stub: Stub): void {
    this.stubs.set(route, stub);
  }

  stubResponse(route: string, body?: unknown, status = body === undefined ? 204 : 200): void {
    this.stubRoute(route, () => ({ status, body }));
  }

  stubError(
    route: string,
    status = 503,
    details: ErrorDetails = { code: 'database_unavailable' },
  ): void {
    this.stubRoute(route, () => new HttpError(status, details).buildResponse());
  }

  stubAvailability(fields: Partial<Availability>): void {
    this.stubResponse('GET /availability', buildAvailability(fields));
  }

  stallRequests(route: string): void {
    this.stubRoute(route, () => new Promise(() => undefined));
  }

  removeStub(route: string): void {
    this.stubs.delete(route);
  }

  /** Processes the next request for `route`, then fails it with a network error. */
  dropNextResponse(route: string): void {
    this.stubRoute(route, (request) => {
      this.removeStub(route);
      return super.handleRequest(request).then(() => Promise.reject(buildNetworkError()));
    });
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.isOnline = isOnline;
    if (!isOnline) this.events.closeSockets(ABNORMAL_CLOSE_CODE);
    await flushUpdates(() => this.connectivityListeners.forEach((listener) => listener(isOnline)));
  }

  async emitEvent(type: EventType): Promise<void> {
    this.events.publishEvent(type);
    await advanceTime(EVENT_COALESCING_INTERVAL_MS);
  }

  async closeSockets(code = ABNORMAL_CLOSE_CODE): Promise<void> {
    await flushUpdates(() => this.events.closeSockets(code));
  }

  /** Sets the server's and the device's clocks, and runs no timer. */
  setTime(now: string): void {
    jest.setSystemTime(new Date(now));
    this.clock.setTime(now);
  }
}
