import { screen } from '@testing-library/react-native';

import { ControllableServer } from './ControllableServer';
import type { RouteName } from './navigationState';
import { renderApp } from './renderApp';
import { flushUpdates } from './timers';
import type { StoredOrder } from '../dev/in-memory-server/types';

/** Opens `route` as kitchen staff, with one stored order, numbered from 1, for each of `orderFields`. */
export async function renderKitchen(
  route: RouteName,
  orderFields: Partial<StoredOrder>[],
  now?: string,
) {
  const server = new ControllableServer();
  const orders = orderFields.map((fields) => server.addOrder(fields));
  const { user, services } = await renderApp({ server, route, now, role: 'staff' });

  /** Resolves once the requests that the press causes have been answered. */
  async function pressButton(name: string | RegExp) {
    await user.press(screen.getByRole('button', { name }));
    await flushUpdates();
  }

  return { server, orders, user, services, pressButton };
}
