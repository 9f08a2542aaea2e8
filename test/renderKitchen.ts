import { ControllableServer } from './ControllableServer';
import type { RouteName } from './navigationState';
import { renderApp } from './renderApp';
import type { StoredOrder } from '../dev/in-memory-server/types';

/** Opens `route` as kitchen staff, with an order (numbered from 1) for each of `orderFields`. */
export async function renderKitchen(
  route: RouteName,
  orderFields: Partial<StoredOrder>[],
  now?: string,
) {
  const server = new ControllableServer();
  const orders = orderFields.map((fields) => server.addOrder(fields));
  const app = await renderApp({ server, route, now, role: 'staff' });
  return { ...app, orders };
}
