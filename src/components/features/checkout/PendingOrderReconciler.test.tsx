import { screen } from '@testing-library/react-native';

import { POLL_INTERVAL_MS } from '@/services/queryCache';
import { pendingOrderStorage } from '@/store/pendingOrderSlice';

import {
  fillGuestForm,
  getSendButton,
  renderCheckout,
  renderGuestCheckout,
  submitOrder,
} from '../../../../test/checkoutActions';
import { pressButton, pressControl } from '../../../../test/formActions';
import { buildSchoolInstant } from '../../../../test/schoolTime';
import { advanceTime } from '../../../../test/timers';

/** The server commits the order, but the app gets neither the response nor its order list. */
async function renderLostResponse() {
  const app = await renderCheckout();
  app.server.stubError('GET /orders/mine');
  app.server.dropNextResponse('POST /orders');
  await submitOrder();

  async function restoreOrderList() {
    app.server.removeStub('GET /orders/mine');
    await advanceTime(POLL_INTERVAL_MS);
  }
  return { ...app, restoreOrderList };
}

it('does not send until the key is stored', async () => {
  const { server } = await renderCheckout();
  const saveState = jest
    .spyOn(pendingOrderStorage, 'saveState')
    .mockRejectedValue(new Error('Disk full'));

  await submitOrder();
  saveState.mockRestore();

  expect(screen.getByRole('alert', { name: /Something went wrong/ })).toBeOnTheScreen();
  expect(server.listRequests('POST /orders')).toEqual([]);
});

it('never resends an unanswered order by itself', async () => {
  const { server, restartApp } = await renderCheckout();
  server.stubRoute('POST /orders', () => ({
    status: 502,
    body: 'Bad Gateway',
    contentType: 'text/html',
  }));
  await submitOrder();
  await server.setOnline(false);

  await server.setOnline(true);
  await restartApp();
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText(/Your order hasn't reached the kitchen/)).toBeOnTheScreen();
  expect(server.listRequests('POST /orders')).toHaveLength(1);
});

it('finds the order after a restart on another screen, and clears the cart', async () => {
  const { server, restartApp } = await renderLostResponse();
  server.removeStub('GET /orders/mine');

  await restartApp({ route: 'Account' });

  expect(screen.getByRole('heading', { name: 'Your order went through' })).toBeOnTheScreen();
  await pressButton('Got it');
  expect(screen.getByRole('button', { name: 'Cart, 0 items' })).toBeOnTheScreen();
  expect(server.orders).toHaveLength(1);
});

it('keeps a cart that was edited before the order was found', async () => {
  const { restoreOrderList } = await renderLostResponse();
  await pressButton('Increase Pepperoni Slice');

  await restoreOrderList();

  expect(screen.getByText(/What's in your cart now has not been sent/)).toBeOnTheScreen();
  await pressButton('Got it');
  expect(screen.getByRole('button', { name: 'Cart, 2 items' })).toBeOnTheScreen();
});

it('gets the first order from a retry after a restart, even past the cutoff', async () => {
  const { server, restartApp } = await renderLostResponse();
  server.setTime(buildSchoolInstant('11:20'));
  await restartApp();

  await submitOrder();

  expect(screen.getByLabelText('Order number 1')).toBeOnTheScreen();
  expect(server.orders).toHaveLength(1);
});

it('shows the first order when an edited cart is sent with its key', async () => {
  const { server } = await renderLostResponse();
  await pressButton('Increase Pepperoni Slice');

  await submitOrder();

  expect(
    screen.getByRole('heading', { name: 'Your earlier order went through' }),
  ).toBeOnTheScreen();
  await pressButton('View ticket');
  expect(screen.getByText('1 × Pepperoni Slice')).toBeOnTheScreen();
  expect(server.orders).toHaveLength(1);
});

it('uses a new key once the first order has been seen', async () => {
  const { server } = await renderLostResponse();
  await pressControl('radio', 'Snack');
  await submitOrder();
  await pressButton('Got it');

  await submitOrder();

  expect(server.orders.map(({ mealPeriod }) => mealPeriod)).toEqual(['lunch', 'snack']);
});

it("gets a guest's first order from a retry after sign-in", async () => {
  const { server, services, restartApp } = await renderGuestCheckout();
  server.stubError('GET /orders/mine');
  server.dropNextResponse('POST /orders');
  await fillGuestForm();
  await submitOrder();
  await services.tokenStorage.saveCredentials(server.createCredentials('student'));
  await restartApp();
  await pressControl('radio', 'Cash');

  await submitOrder();

  expect(screen.getByText('Your earlier order went through')).toBeOnTheScreen();
  expect(server.orders).toHaveLength(1);
});

it("warns after a sign-out that the user's order may have gone through", async () => {
  const { server } = await renderLostResponse();
  server.usersByToken.clear();

  await submitOrder();

  expect(screen.getByText(/may have gone through. Log in to check/)).toBeOnTheScreen();
  expect((await pendingOrderStorage.loadState()).idempotencyKey).toBe(
    server.orders[0].idempotencyKey,
  );
});

it('keeps looking for the order when a retry gets 503', async () => {
  const { server, restoreOrderList } = await renderLostResponse();
  server.stubError('POST /orders');
  await submitOrder();
  await advanceTime(POLL_INTERVAL_MS);

  await restoreOrderList();

  expect(screen.getByRole('heading', { name: 'Your order went through' })).toBeOnTheScreen();
});

it("says that an order found on the next day is not today's", async () => {
  const { server, restartApp } = await renderLostResponse();
  server.removeStub('GET /orders/mine');
  server.setTime(buildSchoolInstant('08:00', '2027-01-14'));

  await restartApp();

  expect(screen.getByText('It was for Wednesday, January 13, not for today.')).toBeOnTheScreen();
});

it('waits for the response when a live event delivers the order first', async () => {
  const { server } = await renderCheckout();
  server.stallRequests('POST /orders');
  await submitOrder();

  const [{ idempotencyKey, deviceId }] = server.listRequests('POST /orders');
  server.addOrder({ idempotencyKey, deviceId });
  await server.emitEvent('my_orders');

  expect(getSendButton()).toBeBusy();
});
