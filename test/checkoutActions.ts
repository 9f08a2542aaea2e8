import { screen } from '@testing-library/react-native';

import { ControllableServer } from './ControllableServer';
import { buildCartLine, buildUser } from './factories';
import { fillField, pressButton, pressControl } from './formActions';
import { renderApp, type RenderAppOptions } from './renderApp';
import type { StoredOrder } from '../dev/in-memory-server/types';

/** Opens Order for the signed-in student, with one Pepperoni Slice and a form that is valid. */
export function renderCheckout(options: RenderAppOptions = {}) {
  return renderApp({
    route: 'Order',
    role: 'student',
    cartLines: [buildCartLine()],
    preferences: { lastPaymentMethod: 'cash' },
    ...options,
  });
}

/** Opens Order for a first-time guest, with one Pepperoni Slice. */
export function renderGuestCheckout(options: RenderAppOptions = {}) {
  return renderCheckout({ role: undefined, preferences: {}, ...options });
}

/** Opens the detail of an order that belongs to the signed-in student. */
export async function renderTicket(
  fields: Partial<StoredOrder> = {},
  options: RenderAppOptions = {},
) {
  const server = options.server ?? new ControllableServer();
  const order = server.addOrder({ userId: buildUser().id, ...fields });
  const params = options.route ? undefined : { orderId: order.id };
  const app = await renderApp({
    server,
    role: 'student',
    route: 'OrderDetail',
    params,
    ...options,
  });
  return { ...app, order };
}

export async function fillGuestForm() {
  await fillField('First name', 'Zoë');
  await fillField('Last name', 'O’Brien');
  await pressControl('radio', 'Credit card');
  await pressControl('checkbox', "I'm a student at Westview High");
}

export function getSendButton() {
  return screen.getByRole('button', { name: /^Send order/ });
}

export function submitOrder() {
  return pressButton(/^Send order/);
}
