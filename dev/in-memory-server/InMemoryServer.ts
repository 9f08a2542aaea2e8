import type { EventSocket, EventSocketHandlers } from '@/platform/types';
import type { RegistrationRequest, User } from '@/services/generated';

import { requireStaff, requireUser } from './access';
import { ACCOUNT_ROUTES } from './accountRoutes';
import { buildDemoCategories, buildDemoItems, buildDemoUsers } from './demoData';
import { EventBroker } from './EventBroker';
import { FakeClock } from './FakeClock';
import { HttpError } from './HttpError';
import { MENU_ROUTES } from './menuRoutes';
import { STAFF_ORDER_ROUTES } from './staffOrderRoutes';
import { STUDENT_ORDER_ROUTES } from './studentOrderRoutes';
import type { ApiRequest, ApiResponse, ServerState, StoredOrder } from './types';

const ROUTES = {
  ...MENU_ROUTES,
  ...ACCOUNT_ROUTES,
  ...STUDENT_ORDER_ROUTES,
  ...STAFF_ORDER_ROUTES,
};

const UUID_PATTERN = /[0-9a-f-]{36}/;

/** Formats "POST /orders/{id}/cancel". */
export function getRouteName({ method, path }: ApiRequest): string {
  return `${method} ${path.replace(UUID_PATTERN, '{id}')}`;
}

/** Serves the student's and kitchen's calls. It has no manager login, stock or pickup slots. */
export class InMemoryServer implements ServerState {
  categories = buildDemoCategories();
  items = buildDemoItems();
  orders: StoredOrder[] = [];
  users = buildDemoUsers().filter(({ role }) => role !== 'manager');
  readonly usersByToken = new Map<string, User>();
  readonly pendingSignIns = new Map<string, RegistrationRequest | null>();
  readonly events = new EventBroker(this.usersByToken);
  readonly clock = new FakeClock();

  constructor(now: string) {
    this.clock.setTime(now);
  }

  async handleRequest(request: ApiRequest): Promise<ApiResponse> {
    try {
      return this.routeRequest(request);
    } catch (error) {
      if (error instanceof HttpError) return error.buildResponse();
      throw error;
    }
  }

  openEventSocket(handlers: EventSocketHandlers): EventSocket {
    return this.events.openSocket(handlers);
  }

  private routeRequest(request: ApiRequest): ApiResponse {
    const { path, token, deviceId } = request;
    const handleRoute = ROUTES[getRouteName(request)];
    if (!handleRoute) throw new HttpError(404, { code: 'not_found' });

    const caller = { deviceId, user: this.usersByToken.get(token ?? '') ?? null };
    if (token !== null) requireUser(caller);
    if (path.startsWith('/staff/')) requireStaff(caller);

    // Bodies are not validated: their only source is the app, which uses the same generated types.
    const body = request.body as never;
    const id = UUID_PATTERN.exec(path)?.[0] ?? '';
    return handleRoute(this, { ...request, ...caller, body, id });
  }
}
