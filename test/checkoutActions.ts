import { fireEvent, screen, type UserEventInstance } from '@testing-library/react-native';

import { ControllableServer } from './ControllableServer';
import { buildCartLine, buildUser } from './factories';
import { renderApp } from './renderApp';
import { flushUpdates } from './timers';
import type { StoredOrder } from '../dev/in-memory-server/types';

type RenderOptions = Parameters<typeof renderApp>[0];

/** Opens Order for the signed-in student, with one Pepperoni Slice and a form that is valid. */
export function renderCheckout(options: RenderOptions = {}) {
  return renderApp({
    route: 'Order',
    role: 'student',
    cartLines: [buildCartLine()],
    preferences: { lastPaymentMethod: 'cash' },
    ...options,
  });
}

/** Opens Order for a first-time guest, with one Pepperoni Slice. */
export function renderGuestCheckout(options: RenderOptions = {}) {
  return renderCheckout({ role: undefined, preferences: {}, ...options });
}

/** Opens the detail of an order that belongs to the signed-in student. */
export async function renderTicket(fields: Partial<StoredOrder> = {}, options: RenderOptions = {}) {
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

export async function fillGuestForm(user: UserEventInstance) {
  fireEvent.changeText(screen.getByLabelText('First name'), 'Zoë');
  fireEvent.changeText(screen.getByLabelText('Last name'), 'O’Brien');
  await user.press(screen.getByRole('radio', { name: 'Credit card' }));
  await user.press(screen.getByRole('checkbox', { name: "I'm a student at Westview High" }));
}

export function getSendButton() {
  return screen.getByRole('button', { name: /^Send order/ });
}

/** Presses a button, and waits for the requests that follow. */
export async function pressAndFlush(user: UserEventInstance, name: string | RegExp) {
  await user.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

export function sendOrder(user: UserEventInstance) {
  return pressAndFlush(user, /^Send order/);
}
